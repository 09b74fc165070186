import { billStatus, noCodeCase } from '@minha-luz/core/rules/bill-status';
import { formatDay } from '@minha-luz/core/time/days';

import { drawBox, inside, LEFT, MUTED, type Sheet, WIDTH, write } from './sheet';

function standing({ bill, unit, today }: Sheet): string {
  const status = billStatus(bill, today);
  if (status === 'paid') return 'Recebemos o pagamento desta conta.';

  const which = noCodeCase(bill, today);
  const lastDay = formatDay(bill.payableUntil ?? bill.dueDate);
  if (which === 'carriedOver')
    return 'Não é preciso pagar agora: o valor entra em uma próxima conta.';
  if (which === 'awaitsDebit')
    return `O valor será debitado em ${lastDay}. Confira o saldo no seu banco.`;
  if (status === 'open') return `Pague até ${lastDay} para evitar multa e juros.`;

  const overdue = `Esta conta venceu em ${formatDay(bill.dueDate)}.`;
  return unit.cutNoticeDate && !unit.cut
    ? `${overdue} O fornecimento pode ser suspenso a partir de ${formatDay(unit.cutNoticeDate)}.`
    : `${overdue} Se você já pagou, aguarde até um dia útil.`;
}

export function drawMessages(sheet: Sheet): void {
  const { emergency, service, ombudsman } = sheet.profile.phones;
  const phones = `Falta de energia ${emergency} · Atendimento ${service} · Ouvidoria ${ombudsman} · ANEEL 167`;
  const box = { x: LEFT, y: 544, width: WIDTH, height: 62 };
  drawBox(sheet, 'INFORMAÇÕES IMPORTANTES', box);
  write(sheet, standing(sheet), inside(box, 20), { bold: true });
  write(sheet, sheet.note, inside(box, 33));
  write(sheet, phones, inside(box, 46), { colour: MUTED });
}
