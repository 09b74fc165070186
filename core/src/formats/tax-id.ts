import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';
import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import * as v from 'valibot';

// Since July 2026 a CNPJ may hold letters, which the library's first version silently drops.
const WITH_LETTERS = { version: 2 } as const;

function unmask(typed: string): string {
  return typed.replace(/[\s./-]/g, '').toUpperCase();
}

/** A CPF or a CNPJ, without its mask. */
export const TaxId = v.pipe(
  v.string(),
  v.maxLength(32, 'invalid_tax_id'),
  v.transform(unmask),
  v.check((taxId) => isValidCpf(taxId) || isValidCnpj(taxId, WITH_LETTERS), 'invalid_tax_id'),
);

/** Masks a whole number, or as much as was typed. What cannot be one is left for its error. */
export function formatTaxId(typed: string): string {
  const taxId = unmask(typed);
  if (/^\d{0,11}$/.test(taxId)) return formatCpf(taxId);
  return /^[\dA-Z]{1,14}$/.test(taxId) ? formatCnpj(taxId, WITH_LETTERS) : typed;
}
