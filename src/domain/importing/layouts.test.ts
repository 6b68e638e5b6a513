import { describeReports, openFile, planFile } from '../../../tests/support/importRuns';
import {
  buildTextFile,
  buildWorkbookFile,
  buildWorksheet,
  type TestFile,
} from '../../../tests/support/spreadsheetFiles';
import { createTestServices } from '../../../tests/support/testServices';
import { assignColumn } from './importFields';

async function suggestMapping(file: TestFile) {
  const { settings } = await openFile(await createTestServices(), file);
  return `${settings.direction}: ${Object.values(settings.columnTargets[settings.direction]).join(' ')}`;
}

async function planValues(file: TestFile) {
  const { records } = await planFile(await createTestServices(), file);
  return records.map(({ values }) => values);
}

test.each([
  ['Diary No.|Date of Receipt|From Whom Received|Particulars|Referred To', 'in', 'handler'],
  ['REF|date_received|Name of sender|Subject of the request|Action Officer', 'in', 'handler'],
  ['RequestID|DateReceived|Requester|Description|TargetDate', 'in', 'deadline'],
  ['Reg #|Received (dd/mm/yyyy)|Sender / 来文单位|Title 标题|Letter date', 'in', 'letterDate'],
  ['N.º de registro|Fecha de recepción|Remitente|Asunto|Nº de oficio', 'in', 'externalDocNo'],
  ['收文编号|收文日期|发文单位|文 件 标 题|发文字号', 'in', 'externalDocNo'],
  ['收文號|收文時間|來文機關|主旨|發文日期', 'in', 'letterDate'],
  ['FOI Ref|Date request received|Requester|Summary of request|Due date', 'in', 'deadline'],
  ['FOIA #|Logged|Requestor|Records Requested|Assigned to', 'in', 'handler'],
  ['Nº Orden|Fecha Entrada|Procedencia|Extracto del asunto|Fecha Doc.', 'in', 'letterDate'],
  ['Sl. No.|Date of Receipt|From|Brief Subject|Marked to', 'in', 'handler'],
  ['Sl. No.|Date|From|Subject|Letter No. & Date', 'in', 'externalDocNo'],
  ['Log #|Date Received / Sent|From|Subject|Response Required By', 'in', 'deadline'],
  ['Nº Entrada|F. Entrada|Interesado|Resumen|F. Límite', 'in', 'deadline'],
  ['Folio|Fecha|Remitente|Asunto|Se turnó a', 'in', 'handler'],
  ['Radicado|Fecha Radicado|Entidad|Asunto|Fecha Máxima de Respuesta', 'in', 'deadline'],
  ['收文编号|收文时间|发文单位|文件题目|要求完成时间', 'in', 'deadline'],
  ['文件编号|发文时间|发送单位|文件名称|签发领导', 'out', 'signer'],
  ['Our Ref.|Date sent|Addressee|Re:|Signed by', 'out', 'signer'],
  ['Núm. de oficio|Fecha|Destinatario|Extracto|Firmante', 'out', 'signer'],
  ['文号|成文日期|主送单位|事由|存放位置', 'out', 'archiveLocation'],
])('matches the headers %s', async (headers, direction, lastField) => {
  const file = buildTextFile([headers, 'A-7|2026-03-02|Board|Notice|']);

  expect(await suggestMapping(file)).toBe(
    `${direction}: registerNo documentDate organization title ${lastField}`,
  );
});

test('the title above the header tells the direction when the headers do not', async () => {
  const file = buildTextFile(['Registro de salidas,,', 'Fecha,Entidad,Asunto', '2026-03-02,Junta,Aviso']);

  expect(await suggestMapping(file)).toBe('out: documentDate organization title');
});

test('a column that counts the rows is left out beside the register number', async () => {
  const file = buildTextFile([
    'No,Reg no,Date,From,Title',
    '1,A-7,2026-03-02,Board,One',
    '2,A-9,2026-03-02,Board,Two',
  ]);

  expect(await suggestMapping(file)).toBe('in: ignore registerNo documentDate organization title');
});

test('a column that counts the rows is left out before a column with an equivalent header', async () => {
  const file = buildTextFile(['No.,Folio,Fecha,Remitente,Asunto', '1,OP-7,2026-03-02,Junta,Aviso']);

  expect(await suggestMapping(file)).toBe('in: ignore registerNo documentDate organization title');
});

test.each(['Date Rec’d', "Date rcv'd"])(
  '%s is the received date, not an earlier date column',
  async (header) => {
    const file = buildTextFile([`Date replied,${header},From,Subject`, '2026-03-09,2026-03-02,Board,One']);

    expect(await suggestMapping(file)).toBe('in: appendToNotes documentDate organization title');
  },
);

test('a received date with a long header is preferred to the letter date', async () => {
  const file = buildTextFile([
    'Fecha y hora de recepción,Fecha del oficio,Remitente,Asunto',
    '2026-03-02 10:30 hrs,2026-02-27,Junta,Aviso',
  ]);

  expect(await suggestMapping(file)).toBe('in: documentDate letterDate organization title');
});

test('page numbers after the register number do not replace it', async () => {
  const rows = ['1,12', '2,12', '3,13'].map((numbers) => `${numbers},2026-03-02,Board,Notice`);

  const values = await planValues(buildTextFile(['No.,Folio,Date,From,Subject', ...rows]));

  expect(values.map(({ registerNo }) => registerNo)).toEqual(['1', '2', '3']);
});

test('a column of five-digit numbers is not taken for the date', async () => {
  const file = buildTextFile(['Ticket ID,Opened,From,Title', '45001,2026-03-02,Board,One']);

  expect(await suggestMapping(file)).toBe('in: registerNo documentDate organization title');
});

test('a row index that another program wrote as 1.0 is left out too', async () => {
  const file = buildTextFile(['序号,日期,来文单位,标题', '1.0,2026-03-02,市财政局,通知']);

  expect(await suggestMapping(file)).toBe('in: ignore documentDate organization title');
});

test('columns that match no field go to the notes under their labels', async () => {
  const file = buildTextFile([
    'Date,From,Title,Phone number,Remarks',
    '2026-03-02,Board,One,555 0100,Urgent,By hand',
  ]);

  expect(await planValues(file)).toMatchObject([
    { registerNo: '', notes: 'Urgent\nPhone number: 555 0100\nColumn F: By hand' },
  ]);
});

test('a column whose field is given to another goes to the notes', () => {
  expect(assignColumn({ 0: 'title', 1: 'ignore' }, 1, 'title')).toEqual({ 0: 'appendToNotes', 1: 'title' });
});

test('headers in an unknown language are still headers', async () => {
  const file = buildTextFile(['Posteingang;;', 'Eingang;Absender;Betreff', '25.03.2026;Amt;Bescheid']);

  const { table } = await openFile(await createTestServices(), file);

  expect(table.columns.map(({ label }) => label)).toEqual(['Eingang', 'Absender', 'Betreff']);
});

test('a file without a header keeps its first row', async () => {
  const file = buildTextFile(['2026-03-02,Board,One', '2026-03-03,Board,Two']);

  const { table } = await openFile(await createTestServices(), file);

  expect(table.rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 2]);
});

test('reads a header of two rows with merged cells', async () => {
  const worksheet = buildWorksheet(
    [
      ['No', 'Received', '', 'Letter', '', 'Subject'],
      ['', 'Date', 'From', 'No.', 'Date', ''],
      ['7', '2026-03-02', 'Board', 'WB/1', '2026-02-27', 'Notice'],
    ],
    ['A1:A2', 'B1:C1', 'D1:E1', 'F1:F2'],
  );

  expect(await planValues(buildWorkbookFile({ Mail: worksheet }))).toMatchObject([
    {
      registerNo: '7',
      documentDate: '2026-03-02',
      organization: 'Board',
      externalDocNo: 'WB/1',
      letterDate: '2026-02-27',
      title: 'Notice',
    },
  ]);
});

test('a cell merged over several rows applies to each of them', async () => {
  const worksheet = buildWorksheet(
    [
      ['From', 'Subject', 'Received'],
      ['Board', 'One', '2026-03-02'],
      ['Lab', 'Two'],
    ],
    ['C2:C3'],
  );

  const values = await planValues(buildWorkbookFile({ Mail: worksheet }));

  expect(values.map(({ documentDate }) => documentDate)).toEqual(['2026-03-02', '2026-03-02']);
});

test('suggests the register, not the cover sheet before it', async () => {
  const cover = buildWorksheet([
    ['Office', 'Registry'],
    ['Year', '2026'],
  ]);
  const mail = buildWorksheet([
    ['Date', 'From', 'Subject'],
    ['2026-03-02', 'Board', 'One'],
  ]);

  const { table } = await openFile(
    await createTestServices(),
    buildWorkbookFile({ Cover: cover, Mail: mail }),
  );

  expect(table.name).toBe('Mail');
});

test('a direction column gives each row its direction and its columns', async () => {
  const file = buildTextFile([
    'Type,Date,From,To,Subject',
    'In,2026-03-02,Board,,One',
    'Out,2026-03-03,,Lab,Two',
  ]);

  expect(await planValues(file)).toMatchObject([
    { direction: 'in', organization: 'Board', notes: '' },
    { direction: 'out', organization: 'Lab', notes: '' },
  ]);
});

test('rejects a row whose direction is unknown', async () => {
  const services = await createTestServices();
  const file = buildTextFile([
    'Type,Date,Company,Subject',
    'In,2026-03-02,Board,One',
    'Memo,2026-03-03,Lab,Two',
  ]);

  expect(describeReports(services, await planFile(services, file), 'rejected')).toEqual([
    '3: “Memo” does not say whether it is incoming or outgoing.',
  ]);
});
