import { formatInteger } from '@minha-luz/core/formats/numbers';
import { averageKwh, consumptionHistory, peakKwh } from '@minha-luz/core/rules/consumption-history';
import { formatDay } from '@minha-luz/core/time/days';

import { drawBox, inside, LINE, MUTED, NARROW_COLUMN, type Sheet, write } from './sheet';

const ROW_HEIGHT = 14;
const LONGEST_BAR = 84;

export function drawHistory(sheet: Sheet): void {
  const { pdf, profile, bill, bills } = sheet;
  const history = consumptionHistory(bills, bill.refMonth).reverse();
  const box = { ...NARROW_COLUMN, y: 312, height: 228 };
  drawBox(sheet, 'HISTÓRICO DE CONSUMO (kWh)', box);

  history.forEach(({ month, kwh }, age) => {
    const { x, y, width } = inside(box, 24 + age * ROW_HEIGHT);
    const type = { size: 7.5, bold: age === 0 };
    const figure = kwh === null ? '–' : formatInteger(kwh);
    write(sheet, formatDay(month), { x, y, width: 34 }, type);
    write(sheet, figure, { x: x + width - 36, y, width: 36 }, { ...type, align: 'right' });
    if (!kwh) return;
    pdf
      .rect(x + 36, y - 1.5, (LONGEST_BAR * kwh) / peakKwh(history), 8)
      .fill(age === 0 ? profile.colours.light.brand : LINE);
  });

  const average = `Média de ${formatInteger(averageKwh(history))} kWh por mês`;
  write(sheet, average, inside(box, box.height - 16), { size: 7.5, colour: MUTED });
}
