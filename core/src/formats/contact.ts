import { formatPhone as maskPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import { isValidLandlinePhone } from '@brazilian-utils/brazilian-utils/is-valid-landline-phone';
import { isValidMobilePhone } from '@brazilian-utils/brazilian-utils/is-valid-mobile-phone';
import * as v from 'valibot';

export const Email = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, 'invalid_email'),
  v.rfcEmail('invalid_email'),
  v.check((address) => /\.[a-z]{2,}$/.test(address), 'invalid_email'),
);

// A number copied from a phone's contacts has direction marks and non-breaking hyphens.
const PUNCTUATION = /[\s().\u200e\u2010-\u2015\u202a-\u202e-]/g;

/** Drops punctuation, and a country code or trunk zero where a whole number follows it. */
function nationalNumber(typed: string): string {
  return typed.replace(PUNCTUATION, '').replace(/^(\+?55|0055|0)(?=\d{10,11}$)/, '');
}

function isMobile(number: string): boolean {
  return /^\d\d9\d{8}$/.test(number) && isValidMobilePhone(number);
}

function isLandline(number: string): boolean {
  return /^\d\d[2-5]\d{7}$/.test(number) && isValidLandlinePhone(number);
}

function phone(isValid: (number: string) => boolean, error: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.maxLength(32, error),
    v.transform(nationalNumber),
    v.check(isValid, error),
  );
}

export const Mobile = phone(isMobile, 'invalid_mobile');
export const Landline = phone(isLandline, 'invalid_landline');
export const Phone = phone((number) => isMobile(number) || isLandline(number), 'invalid_phone');

/** Masks a whole number, or as much as was typed. What cannot be one is left for its error. */
export function formatPhone(typed: string): string {
  const number = nationalNumber(typed);
  return /^([1-9]\d{0,10})?$/.test(number) ? maskPhone(number, { mask: 'nanp' }) : typed;
}
