import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { ZodType } from 'zod/v3';

/** A form whose fields are checked by schema. Later changes to defaultValues are ignored. */
export function useZodForm<Values extends FieldValues>(
  schema: ZodType<Values>,
  defaultValues: NoInfer<Values>,
): UseFormReturn<Values, unknown, Values> {
  return useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues: defaultValues as DefaultValues<Values>,
  });
}
