import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/app/renderApp';
import { fillField, pressButton } from '../support/app/userActions';
import { createTestServices } from '../support/testServices';

test('a clerk registers a document in Spanish', async () => {
  await renderApp(await createTestServices({ languageTag: 'es-ES' }));

  await pressButton('Nuevo asiento de entrada');
  await fillField('Asunto', 'Solicitud de licencia');
  await fillField('Remitente', 'Ayuntamiento');
  await pressButton('Guardar');

  expect(await screen.findByText('De Ayuntamiento · General')).toBeOnTheScreen();
  expect(screen.getByLabelText('Recibido, 18 mar 2026')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tramitar' })).toBeOnTheScreen();
});

test('a clerk registers a document in Chinese', async () => {
  await renderApp(await createTestServices({ languageTag: 'zh-Hans-CN' }));

  await pressButton('登记收文');
  await fillField('标题', '关于消防检查的通知');
  await fillField('来文单位', '市消防局');
  await pressButton('保存');

  expect(await screen.findByText('来自 市消防局 · 综合')).toBeOnTheScreen();
  expect(screen.getByLabelText('收文日期，2026年3月18日')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '开始办理' })).toBeOnTheScreen();
});
