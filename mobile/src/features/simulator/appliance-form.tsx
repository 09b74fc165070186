import { useLingui } from '@lingui/react/macro';
import { formatDecimal, formatInteger, formatMoney } from '@minha-luz/core/formats/numbers';
import {
  type Appliance,
  estimateUse,
  HOURS_DECIMALS,
  MAX_WATTS,
  TypedUse,
} from '@minha-luz/core/rules/appliances';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { Rows } from '../../ui/card';
import { TextField } from '../../ui/form/text-field';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import type { Preset } from './presets';
import type { SavedAppliance } from './saved-appliances';

/** What the form starts from. It has an id once it has been saved. */
export type Draft = Partial<SavedAppliance>;

type Fields = Record<keyof Appliance, string>;

export function fieldsOf({ name = '', watts, hoursPerDay, daysPerMonth = 30 }: Draft = {}): Fields {
  return {
    name,
    watts: watts?.toString() ?? '',
    hoursPerDay: hoursPerDay === undefined ? '' : formatDecimal(hoursPerDay, HOURS_DECIMALS),
    daysPerMonth: String(daysPerMonth),
  };
}

interface ApplianceFormProps {
  control: Control<Fields, unknown, Appliance>;
  preset: Preset | undefined;
  priceMillicents: number;
}

function Preview({ control, priceMillicents }: Omit<ApplianceFormProps, 'preset'>): ReactNode {
  const { t } = useLingui();
  const use = v.safeParse(TypedUse, useWatch({ control }));
  const estimate = use.success ? estimateUse(use.output, priceMillicents) : undefined;
  const kwh = estimate ? formatDecimal(estimate.kwh, 2) : '–';
  return (
    <Rows>
      <Row title={t`${kwh} kWh a month`} value={estimate && formatMoney(estimate.amountCents)} />
    </Rows>
  );
}

export function ApplianceForm({ control, preset, priceMillicents }: ApplianceFormProps): ReactNode {
  const { t } = useLingui();
  const maxWatts = formatInteger(MAX_WATTS);
  return (
    <>
      {preset?.note && <Text variant="caption">{t(preset.note)}</Text>}
      <TextField control={control} name="name" label={t`Name`} />
      <TextField
        control={control}
        name="watts"
        kind="integer"
        label={t`Power (W)`}
        hint={preset ? undefined : t`It is on the appliance's label or in its manual.`}
        rule={t`Enter from 1 to ${maxWatts} W.`}
      />
      <TextField
        control={control}
        name="hoursPerDay"
        kind="decimal"
        label={t`Hours per day`}
        hint={t`30 minutes is 0,5 and 15 minutes is 0,25.`}
        rule={t`Enter from 0 to 24 hours.`}
      />
      <TextField
        control={control}
        name="daysPerMonth"
        kind="integer"
        label={t`Days per month`}
        rule={t`Enter from 1 to 31 days.`}
      />
      <Preview control={control} priceMillicents={priceMillicents} />
    </>
  );
}
