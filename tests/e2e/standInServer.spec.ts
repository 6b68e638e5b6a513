import { once } from 'node:events';

import { expect } from '@playwright/test';
import { WebSocket } from 'ws';

import { PREVIEW_ORIGIN } from '../../dev/preview/ports';
import { getDatabasePath } from '../../src/domain/register/registerDirectories';
import { test } from '../support/browser/previewTest';

test('the stand-in server refuses a page of another origin', async ({ standInPort }) => {
  const socket = new WebSocket(`ws://127.0.0.1:${standInPort}`, { origin: 'http://localhost:1' });

  await expect(once(socket, 'open')).rejects.toThrow('401');
});

test('the stand-in server serves no file without the token of a page', async ({
  request,
  services,
  standInPort,
}) => {
  // The server knows a device's files only while its page is connected.
  await once(new WebSocket(`ws://127.0.0.1:${standInPort}`, { origin: PREVIEW_ORIGIN }), 'open');
  const path = getDatabasePath(services.registerDirectory);

  const response = await request.get(`http://127.0.0.1:${standInPort}/unknown-token/${path}`);

  expect(response.status()).toBe(404);
});
