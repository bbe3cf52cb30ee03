import { toNestErrors } from '@hookform/resolvers';
import type { Language } from '@multipush/contract/text';
import { useRef } from 'react';
import { type FieldValues, get, type Path, type Resolver, useForm, type UseFormProps } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, type FailureCode } from '../api/api-error.ts';
import { errorText } from '../i18n/errors.ts';
import { ruleText } from '../i18n/rules.ts';
import { useLanguage } from '../i18n/words.ts';

/** Stands in for zod's own messages, which are written for programmers. */
function plainRule(issue: z.core.$ZodRawIssue) {
  const unit = issue.origin === 'string' ? ' characters' : '';
  if (issue.input === undefined || issue.input === '') return 'must not be empty';
  if (issue.code === 'too_big') return `must be at most ${issue.maximum}${unit}`;
  if (issue.code === 'too_small') return `must be at least ${issue.minimum}${unit}`;
  return 'not valid';
}

const resolverOf =
  <Input extends FieldValues, Output>(
    schema: z.ZodType<Output, Input>,
    language: Language,
  ): Resolver<Input, unknown, Output> =>
  (values, _context, options) => {
    const result = schema.safeParse(values, { error: plainRule });
    if (result.success) return { values: result.data, errors: {} };
    // Reversed, so that the first rule that a field breaks is the one it keeps.
    const errors = result.error.issues
      .map(({ path, code, message }) => [
        path.join('.') || 'root',
        { type: code, message: ruleText(message, language) },
      ])
      .reverse();
    return { values: {}, errors: toNestErrors(Object.fromEntries(errors), options) };
  };

/** A form that is checked by the schema the server uses. Every message in `formState.errors` is ready to show. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  options?: Omit<UseFormProps<NoInfer<Input>, unknown, NoInfer<Output>>, 'resolver'>,
) {
  const language = useLanguage();
  const form = useForm<Input, unknown, Output>({ ...options, resolver: resolverOf(schema, language) });
  const isSaving = useRef(false);

  const hasField = (name: string | undefined): name is Path<Input> => get(form.getValues(), name) !== undefined;

  /** Makes a submit handler. A failure of `save` is put on the field at fault, or else on `errors.root`. */
  const submit =
    (save: (values: Output) => unknown, fieldOf: Partial<Record<FailureCode, Path<Input>>> = {}) =>
    (event?: { preventDefault(): void }) => {
      event?.preventDefault();
      // A busy button takes no tap, but the keyboard's Enter key still submits.
      if (isSaving.current) return;
      isSaving.current = true;
      const run = form.handleSubmit(async (values) => {
        try {
          await save(values);
        } catch (error) {
          const field = error instanceof ApiError ? (fieldOf[error.code] ?? error.field) : undefined;
          form.setError(
            hasField(field) ? field : 'root',
            { message: errorText(error, language) },
            { shouldFocus: true },
          );
        }
      });
      void run().finally(() => (isSaving.current = false));
    };

  return { ...form, submit };
}
