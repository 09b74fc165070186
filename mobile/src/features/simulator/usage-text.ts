import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { formatDecimal, formatInteger } from '@minha-luz/core/formats/numbers';
import { HOURS_DECIMALS, type Use } from '@minha-luz/core/rules/appliances';

/** "5.500 W × 0,5 h × 30 dias". */
export function useUsageText(): (use: Use) => string {
  const { t } = useLingui();
  return ({ watts, hoursPerDay, daysPerMonth }) => {
    const power = formatInteger(watts);
    const hours = formatDecimal(hoursPerDay, HOURS_DECIMALS);
    return t`${power} W × ${hours} h × ${plural(daysPerMonth, { one: '# day', other: '# days' })}`;
  };
}
