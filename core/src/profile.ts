import * as v from 'valibot';

import { MunicipalityId } from './formats/ids';
import { Count, Millicents } from './formats/numbers';
import { TaxId } from './formats/tax-id';
import { requiredText } from './formats/text';
import { AppVersion } from './rules/app-version';
import { isTimeZone } from './time/wall-clock';

const Colour = v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/i));
const BrandColours = v.object({ brand: Colour, brandTint: Colour });

export const Coordinates = v.object({
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lng: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
});
export type Coordinates = v.InferOutput<typeof Coordinates>;

const Municipality = v.object({
  id: MunicipalityId,
  name: requiredText(80),
  ...Coordinates.entries,
});
export type Municipality = v.InferOutput<typeof Municipality>;

/** All that differs between distributors. The server reads it, and the app is built with it. */
export const Profile = v.object({
  name: requiredText(60),
  legalName: requiredText(120),
  cnpj: TaxId,
  address: requiredText(200),
  /** The `d` of one filled SVG path on a 24 × 24 grid. */
  logoPath: requiredText(20_000),
  colours: v.object({ light: BrandColours, dark: BrandColours }),
  privacyNotice: requiredText(20_000),
  app: v.object({
    name: requiredText(30),
    /** The bundle identifier on iOS and the package on Android. */
    id: v.pipe(v.string(), v.regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/)),
    scheme: v.pipe(v.string(), v.regex(/^[a-z][a-z\d]*$/)),
    minimumVersion: AppVersion,
    /** Known once the app is registered with Apple. */
    apple: v.optional(
      v.object({
        teamId: v.pipe(v.string(), v.regex(/^[A-Z\d]{10}$/)),
        appStoreId: v.pipe(v.string(), v.digits()),
      }),
    ),
    /** The SHA-256 fingerprints of the certificates that sign the Android app. */
    androidCertificates: v.optional(
      v.array(v.pipe(v.string(), v.regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/))),
    ),
  }),
  timeZone: v.pipe(v.string(), v.check(isTimeZone, 'Not a time zone')),
  phones: v.object({
    emergency: requiredText(20),
    service: requiredText(20),
    ombudsman: requiredText(20),
    /** Takes outage reports by SMS. */
    outageSms: requiredText(20),
  }),
  dueDays: v.pipe(v.array(v.pipe(Count, v.minValue(1), v.maxValue(28))), v.nonEmpty()),
  /** The part of the distributor's protocol sequence that is reserved for this channel. */
  protocolRange: v.pipe(
    v.object({ first: Count, last: Count }),
    v.check(({ first, last }) => first < last, 'The range must end after it starts'),
  ),
  /** "09-08" for every year, or "2027-05-27" for one. */
  localHolidays: v.array(v.pipe(v.string(), v.regex(/^(\d{4}-)?\d\d-\d\d$/))),
  defaultTariffMillicents: Millicents,
  /** Whom to credit for the list of municipalities. */
  dataCredit: requiredText(500),
  municipalities: v.pipe(v.array(Municipality), v.nonEmpty()),
});
export type Profile = v.InferOutput<typeof Profile>;

/** Falls back to the code, for a municipality that the utility names and the profile lacks. */
export function municipalityName(profile: Profile, id: string): string {
  return profile.municipalities.find((municipality) => municipality.id === id)?.name ?? id;
}
