import { exportBills } from '@minha-luz/core/api/bills';
import { getHome } from '@minha-luz/core/api/home';
import { barsFromLine } from '@minha-luz/core/formats/payment-code';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createApiClient } from '../../src/api/client';
import { openFolder } from '../../src/device/folder';
import { forgetBillPdfs } from '../../src/features/bills/bill-pdfs';
import { cached, openApp, restartApp, world } from '../support/app';
import { askForCamera } from '../support/native/camera';
import { httpFetch, intercept, neverAnswer, setConnected } from '../support/native/network';
import { clipboard, shared } from '../support/native/sharing';
import { disk } from '../support/native/storage';

const pathOf = ({ id, unitId }) => `/bills/${id}?unit=${unitId}`;
const pdfUrlOf = ({ id, unitId }) =>
  `${process.env.TEST_SERVER_URL}/api/units/${unitId}/bills/${id}/pdf`;
const savedPdfs = () => [...disk.files.keys()].filter((uri) => uri.endsWith('.pdf'));

async function share(label = '2ª via em PDF') {
  const count = shared.length;
  const readyButton = () => screen.findByRole('button', { name: label, disabled: false });
  fireEvent.press(await readyButton());
  await waitFor(() => expect(shared).toHaveLength(count + 1));
  await readyButton();
  return shared[count];
}

function moveDocumentsTo(documents) {
  const files = [...disk.files];
  disk.files.clear();
  for (const [uri, content] of files)
    disk.files.set(uri.replace(disk.documents, documents), content);
  disk.documents = documents;
}

test('a PDF opens in the share sheet, and again offline after an update has moved the files', async () => {
  const ana = await world('customer');
  const [bill] = ana.bills;
  openApp(pathOf(bill), ana);
  fireEvent.press(await screen.findByText('Copiar código'));
  expect(await screen.findByText('Código copiado')).toBeOnTheScreen();
  expect(clipboard.text).toBe(bill.barcode);

  const first = await share();
  expect(first).toMatchObject({
    mimeType: 'application/pdf',
    text: expect.stringMatching(/^%PDF-/),
  });
  expect(first.uri.split('/').at(-1)).toBe(`conta-de-luz-${bill.unitId}-${bill.refMonth}.pdf`);
  await cached('tariffMillicents');

  setConnected(false);
  moveDocumentsTo('file:///container-2/documents');
  restartApp(pathOf(bill));
  expect(await share()).toEqual({ ...first, uri: first.uri.replace('container-1', 'container-2') });
});

test("a bill's PDF is replaced once it is paid, and leaves the phone with its unit", async () => {
  const ana = await world('customer');
  const [bill] = ana.bills;
  openApp(pathOf(bill), ana);
  const unpaid = await share();

  await world('utility/office/payBill', bill.id);
  await world('drain');
  restartApp(pathOf(bill));
  expect(await screen.findByText('Esta conta já está paga')).toBeOnTheScreen();
  const paid = await share();
  expect(paid.text).not.toBe(unpaid.text);
  expect(savedPdfs()).toEqual([paid.uri]);

  await forgetBillPdfs(openFolder(ana.token.slice(-12)), ana.unit.id);
  expect(savedPdfs()).toEqual([]);
});

test('our own PDF gives way to the official one once the utility has it, which is then kept', async () => {
  const ana = await world('customer', { billing: { hasOfficialPdf: true } });
  const [bill, paid] = ana.bills;
  const pdfRoute = /\/pdf$/;
  // A paid bill's PDF is always ours, which spares the other preset a utility that is down.
  const stop = intercept(pdfRoute, (_real, options) => httpFetch(pdfUrlOf(paid), options));
  openApp(pathOf(bill), ana);
  const ours = await share();
  stop();

  setConnected(false);
  expect(await share()).toEqual(ours);
  setConnected(true);
  const official = await share();
  expect(official).not.toEqual(ours);
  intercept(pdfRoute, neverAnswer);
  expect(await share()).toEqual(official);
});

test('an overdue bill on direct debit offers the phone that gives a code', async () => {
  const ana = await world('customer', { billing: { code: 'directDebit', unpaid: 2 } });
  openApp(pathOf(ana.bills[1]), ana);
  expect(await screen.findByText(/^O débito automático ainda não chegou/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /0800/ })).toBeOnTheScreen();
});

test('a bill of a unit that has left the account says so', async () => {
  openApp('/bills/1?unit=1', await world('customer'));
  expect(await screen.findByText('Esta unidade não está no seu cadastro')).toBeOnTheScreen();
});

test('Debts leads to History, whose chart reads as its values and whose bills export', async () => {
  openApp('/bills', await world('customer', { billing: { unpaid: 2 } }));
  expect(await screen.findByText('2 contas a pagar')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Consumo e contas pagas'));
  expect(await screen.findByLabelText(/^\S+ de \d{4}: 197 kWh; .*: 234 kWh$/)).toBeOnTheScreen();
  expect(await share('Exportar contas (CSV)')).toMatchObject({
    mimeType: 'text/csv',
    text: expect.stringContaining('Unidade;Apelido;'),
  });
});

test('once the camera is allowed, a scanned barcode is checked, and a partial read is not', async () => {
  const ana = await world('customer');
  const bars = barsFromLine(ana.bills[0].barcode);
  openApp('/bills/check', ana);

  askForCamera.mockResolvedValue({ granted: false });
  fireEvent.press(await screen.findByText('Ler com a câmera'));
  expect(await screen.findByText('A câmera não está liberada')).toBeOnTheScreen();

  askForCamera.mockResolvedValue({ granted: true });
  fireEvent.press(screen.getByText('Ler com a câmera'));
  const camera = await screen.findByLabelText('Imagem da câmera');
  fireEvent(camera, 'barcodeScanned', { type: 'itf14', data: bars.slice(0, 20) });
  expect(camera).toBeOnTheScreen();
  fireEvent(camera, 'barcodeScanned', { type: 'itf14', data: bars });
  expect(await screen.findByText('Esta conta é sua')).toBeOnTheScreen();
});

test('with no linked unit, a real bill is not called a scam', async () => {
  const ana = await world('account');
  clipboard.text = (await world('unitOf', ana)).bills[0].barcode;
  openApp('/bills/check', ana);
  fireEvent.press(await screen.findByText('Colar código'));
  expect(await screen.findByText('Ainda não dá para conferir esta conta')).toBeOnTheScreen();
  expect(screen.queryByText(/golpe/)).toBeNull();
});

test("while Home has not loaded, someone else's bill still gets the warning", async () => {
  const [ana, bia] = [await world('customer'), await world('customer')];
  clipboard.text = bia.bills[0].barcode;
  intercept(/\/home/, neverAnswer);
  openApp('/bills/check', ana);
  fireEvent.press(await screen.findByText('Colar código'));
  expect(await screen.findByText(/golpe/)).toBeOnTheScreen();
});

test('a bill that is too small to collect neither leads Home nor blocks a reconnection', async () => {
  const ana = await world('customer', { billing: { unpaid: 2 } });
  const tooSmall = { barcode: null, pixCode: null, noCodeReason: 'too_small' };
  await world('utility/ledger/update', 'bill', ana.bills[1].id, tooSmall);
  await world('utility/office/cut', ana.unit.id, 'debt');
  await world('drain');
  openApp('/', ana);
  fireEvent.press(await screen.findByText('Copiar Pix'));
  expect(clipboard.text).toBe(ana.bills[0].pixCode);
  expect(screen.queryByText(/conta vencida|^Vencida/)).toBeNull();

  fireEvent.press(screen.getByText('Débitos e 2ª via'));
  expect(await screen.findByText('Entra em uma próxima conta')).toBeOnTheScreen();
  expect(screen.getByText('1 conta a pagar')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Religar a energia'));
  expect(await screen.findByRole('button', { name: 'Pedir religação' })).toBeEnabled();
});

test('a full disk is not blamed on the connection', async () => {
  const ana = await world('customer');
  openApp(pathOf(ana.bills[0]), ana);
  const button = await screen.findByText('2ª via em PDF');
  const write = jest.spyOn(disk.files, 'set').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  fireEvent.press(button);
  expect(await screen.findByText(/espaço livre/)).toBeOnTheScreen();
  write.mockRestore();
});

test('a download is still given time when an ordinary read has been called off', () => {
  const signals = [];
  intercept(/./, (_pass, { signal }) => {
    signals.push(signal);
    return neverAnswer();
  });
  const call = createApiClient(process.env.TEST_SERVER_URL, null);
  jest.useFakeTimers();
  void Promise.allSettled([call(getHome), call(exportBills)]);
  jest.advanceTimersByTime(60_000);
  jest.useRealTimers();
  expect(signals.map(({ aborted }) => aborted)).toEqual([true, false]);
});
