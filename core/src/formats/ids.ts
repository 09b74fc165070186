import * as v from 'valibot';

/** An identifier that the utility chose. It is safe in a URL and in a file name. */
export const RecordId = v.pipe(v.string(), v.regex(/^\w[\w.-]{0,63}$/));

/** IBGE's seven-digit code. */
export const MunicipalityId = v.pipe(v.string(), v.regex(/^\d{7}$/));

export const Uuid = v.pipe(v.string(), v.uuid(), v.toLowerCase());

function punctuatedDigits(maxDigits: number, error: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.maxLength(64, error),
    v.transform((typed) => typed.replace(/[\s./-]/g, '')),
    v.digits(error),
    v.maxLength(maxDigits, error),
  );
}

/** The 15-digit number or the older, shorter one. Only the utility knows which exist. */
export const UnitNumber = punctuatedDigits(15, 'invalid_unit_number');

export const ProtocolNumber = punctuatedDigits(18, 'invalid_protocol_number');

export function formatProtocolNumber(number: string): string {
  return number.replace(/\d{4}(?=\d)/g, '$& ');
}
