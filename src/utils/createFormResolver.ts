import {toNestErrors} from '@hookform/resolvers';
import type {FieldError, FieldValues, Resolver} from 'react-hook-form';
import type {z} from 'zod/v3';

/**
 * Validates a form with `schema` and reports each field's first issue. The stock `zodResolver`
 * would add zod 4 and a second copy of react-hook-form to a Metro bundle.
 */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) {
      return {values: result.data, errors: {}};
    }
    const errorsByPath: Record<string, FieldError> = {};
    for (const {path, code, message} of result.error.issues) {
      errorsByPath[path.join('.')] ??= {type: code, message};
    }
    return {values: {}, errors: toNestErrors(errorsByPath, options)};
  };
}
