import { getBillPdf } from '@minha-luz/core/api/bills';
import { barsFromLine } from '@minha-luz/core/formats/payment-code';
import { OFFICIAL_NOTE } from '@minha-luz/dev/utility/official-pdf';
import { isWholePdf } from '@minha-luz/server/features/bills/pdf/is-whole-pdf';
import { describe, expect, test } from 'vitest';

import { readPdf } from '../support/read-pdf';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { ledger } = world.utility;

const pdfOf = async ({ call }, { id, unitId }) =>
  readPdf(await call(getBillPdf, { params: { id: unitId, billId: id } }));

describe('our duplicate', () => {
  test.each([
    [48, 'utility'],
    [47, 'bankSlip'],
  ])('of a %i-digit bill has bars and a QR that a scanner reads', async (length, code) => {
    const ana = await world.customer({ billing: { code } });
    const [bill] = ana.bills;
    const { codes, text } = await pdfOf(ana, bill);

    expect(bill.barcode).toHaveLength(length);
    expect(text.replace(/\D/g, '')).toContain(bill.barcode);
    expect(codes).toHaveLength(2);
    expect(codes).toContainEqual({ format: 'ITF', text: barsFromLine(bill.barcode), widthMm: 103 });
    expect(codes).toContainEqual(expect.objectContaining({ format: 'QRCode', text: bill.pixCode }));
  });

  test("has all that a bill has on one page, but only part of the holder's CPF", async () => {
    const ana = await world.customer({ account: { taxId: '01234567890' } });
    const { pages, text } = await pdfOf(ana, ana.bills[0]);
    expect(pages).toHaveLength(1);
    for (const part of [
      'SEGUNDA VIA',
      'Pinhão Energia Distribuição S.A. · CNPJ 11.222.333/0001-81',
      'Ana Souza CPF ***.345.678-** R. XV de Novembro, 700 · Curitiba',
      `UNIDADE CONSUMIDORA ${ana.unit.id}`,
      'VENCIMENTO 10/01/2027 TOTAL A PAGAR R$ 249,50',
      'LEITURA ATUAL 10.500 em 10/12/2026',
      'Energia elétrica (234 kWh × R$ 0,80) R$ 187,20',
      'Tributos incluídos no total R$ 45,99',
      'BANDEIRA TARIFÁRIA Amarela',
      '12/2025 197',
    ]) {
      expect(text).toContain(part);
    }
  });

  test('of a paid bill says so, and has nothing to pay it with', async () => {
    const ana = await world.customer();
    const { codes, text } = await pdfOf(ana, ana.bills[1]);
    expect(text).toContain('CONTA PAGA Pagamento de R$ 200,38 em 09/12/2026');
    expect(text.replace(/\D/g, '')).not.toContain(ana.bills[1].barcode);
    expect(codes).toEqual([]);
  });

  test('of a bill on direct debit says so, with no empty barcode', async () => {
    const ana = await world.customer({ billing: { code: 'directDebit' } });
    const { codes, text } = await pdfOf(ana, ana.bills[0]);
    expect(text).toContain('DÉBITO AUTOMÁTICO Esta conta não tem código de pagamento');
    expect(text).toContain('O valor será debitado em');
    expect(codes).toEqual([]);
  });

  test('of a bill whose debit never came says how to pay it', async () => {
    const ana = await world.customer({ billing: { code: 'directDebit', unpaid: 2 } });
    expect((await pdfOf(ana, ana.bills[1])).text).toContain('peça um código de pagamento');
  });

  test('of a bill too small to collect does not ask to be paid', async () => {
    const ana = await world.customer({ billing: { code: 'directDebit' } });
    ledger.update('bill', ana.bills[0].id, { noCodeReason: 'too_small' });
    await world.drain();
    expect((await pdfOf(ana, ana.bills[0])).text).toContain('Não é preciso pagar agora');
  });

  test('keeps its codes and all its items under the longest and oddest text', async () => {
    const ana = await world.customer({ unit: { address: 'W'.repeat(200) } });
    const name = `Joa\u0303o Nguyễn\n(東京) 😀 ${'da Silva '.repeat(19)}`;
    ledger.update('unit', ana.unit.id, { holder: { ...ana.unit.holder, name } });
    const items = Array.from({ length: 40 }, (_, place) => ({
      kind: 'other',
      description: `Parcela ${place + 1} ${'do acordo '.repeat(10)}`,
      amountCents: -123_456_789,
    }));
    const bill = ledger.update('bill', ana.bills[0].id, { items, pixCode: 'pix.'.repeat(128) });
    await world.drain();

    const { pages, codes } = await pdfOf(ana, bill);
    expect(pages).toEqual([
      expect.stringMatching(/João Nguyen \(\?\?\) \? da Silva.*Demais itens/),
      expect.stringMatching(/Parcela 1 .*Parcela 40 /),
    ]);
    expect(codes.map(({ text }) => text).sort()).toEqual([
      barsFromLine(bill.barcode),
      bill.pixCode,
    ]);
  });
});

describe("the utility's official PDF", () => {
  async function expectOurs(customer) {
    const { text, codes } = await pdfOf(customer, customer.bills[0]);
    expect(text).not.toContain(OFFICIAL_NOTE);
    expect(codes).toHaveLength(2);
  }

  test('is served where it offers one', async () => {
    const ana = await world.customer({ billing: { hasOfficialPdf: true } });
    expect((await pdfOf(ana, ana.bills[0])).text).toContain(OFFICIAL_NOTE);
  });

  test('is never served for a paid bill, which could be paid again with it', async () => {
    const ana = await world.customer({ billing: { hasOfficialPdf: true } });
    const { text, codes } = await pdfOf(ana, ana.bills[1]);
    expect(text).not.toContain(OFFICIAL_NOTE);
    expect(text).toContain('CONTA PAGA');
    expect(codes).toEqual([]);
  });

  test.each(['down', 'slow', 'garbled'])(
    'gives way to ours when it is %s',
    async (availability) => {
      const ana = await world.customer({ billing: { hasOfficialPdf: true } });
      world.utility.availability = availability;
      await expectOurs(ana);
    },
  );

  test('does not pass for one when it is cut short', async () => {
    const ana = await world.customer({ billing: { hasOfficialPdf: true } });
    const pdf = await ana.call(getBillPdf, {
      params: { id: ana.unit.id, billId: ana.bills[0].id },
    });
    expect([pdf, pdf.subarray(0, -100), pdf.subarray(0, 0)].map(isWholePdf)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('gives way to ours when it is no longer offered', async () => {
    const ana = await world.customer({ billing: { hasOfficialPdf: true } });
    ledger.update('bill', ana.bills[0].id, { hasOfficialPdf: false });
    await expectOurs(ana);
  });
});
