import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';

/** A form that is checked on submit, by the same schema that the server checks. */
export function useSchemaForm<Typed extends FieldValues, Parsed>(
  schema: v.GenericSchema<Typed, Parsed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
): UseFormReturn<Typed, unknown, Parsed> {
  // Valibot's own resolver would put a second copy of Valibot in the phones' bundles.
  const resolver = standardSchemaResolver(schema);
  return useForm<Typed, unknown, Parsed>({ resolver, defaultValues });
}
