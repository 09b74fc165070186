import * as v from 'valibot';

import { sumCents, TypedDecimal, TypedInteger } from '../formats/numbers';
import { requiredText } from '../formats/text';

export const MAX_WATTS = 50_000;
export const HOURS_DECIMALS = 3;

const MILLIWATT_HOURS_IN_KWH = 1_000_000;
const MILLICENTS_IN_CENT = 1000;

const Name = requiredText(60);
const Watts = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_WATTS));
const HoursPerDay = v.pipe(v.number(), v.minValue(0), v.maxValue(24));
const DaysPerMonth = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(31));

export const Appliance = v.object({
  name: Name,
  watts: Watts,
  hoursPerDay: HoursPerDay,
  daysPerMonth: DaysPerMonth,
});
export type Appliance = v.InferOutput<typeof Appliance>;

export const TypedUse = v.object({
  watts: v.pipe(TypedInteger, Watts),
  hoursPerDay: v.pipe(TypedDecimal, HoursPerDay),
  daysPerMonth: v.pipe(TypedInteger, DaysPerMonth),
});
export type Use = v.InferOutput<typeof TypedUse>;

export const TypedAppliance = v.object({ name: Name, ...TypedUse.entries });

/** A month's energy and its price, before taxes. */
export interface Estimate {
  kwh: number;
  amountCents: number;
}

function milliwattHours({ watts, hoursPerDay, daysPerMonth }: Use): number {
  return watts * Math.round(hoursPerDay * 10 ** HOURS_DECIMALS) * daysPerMonth;
}

/** In whole numbers throughout, so that half a cent always rounds up. */
function estimateOf(energy: number, priceMillicents: number): Estimate {
  const perCent = MILLIWATT_HOURS_IN_KWH * MILLICENTS_IN_CENT;
  const cents = (BigInt(energy) * BigInt(priceMillicents) + BigInt(perCent / 2)) / BigInt(perCent);
  return { kwh: energy / MILLIWATT_HOURS_IN_KWH, amountCents: Number(cents) };
}

export function estimateUse(use: Use, priceMillicents: number): Estimate {
  return estimateOf(milliwattHours(use), priceMillicents);
}

/** A charge on the home's whole consumption, rounded once, as the bill does with the flag. */
export function estimateSurcharge(uses: readonly Use[], priceMillicents: number): Estimate {
  const energy = uses.reduce((sum, use) => sum + milliwattHours(use), 0);
  return estimateOf(energy, priceMillicents);
}

/** The total is the sum of the amounts shown, so that it adds up for whoever checks it. */
export function estimateHome(uses: readonly Use[], priceMillicents: number): Estimate {
  return {
    kwh: estimateSurcharge(uses, priceMillicents).kwh,
    amountCents: sumCents(uses.map((use) => estimateUse(use, priceMillicents))),
  };
}
