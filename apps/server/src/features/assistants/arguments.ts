import type { StandardSchemaWithJSON } from '@modelcontextprotocol/server';
import { z } from 'zod';
import { ApiError, invalidField } from '../../http/api-error.ts';
import { readField } from '../send/fields.ts';

/** Gemini's function schemas lack these keywords, and it refuses every tool of a request that has one. */
const UNPORTABLE = ['$schema', 'propertyNames', 'additionalProperties', 'format'];

/** Checks arguments as the schema does, and describes them in the words that every model's API knows. */
export function portable<Schema extends z.ZodType>(schema: Schema): StandardSchemaWithJSON<unknown, z.output<Schema>> {
  const text = JSON.stringify(z.toJSONSchema(schema, { io: 'input' }), (keyword, value) =>
    UNPORTABLE.includes(keyword) ? undefined : value,
  );
  const describe = () => JSON.parse(text);
  const { version, vendor, validate } = schema['~standard'];
  return { '~standard': { version, vendor, validate, jsonSchema: { input: describe, output: describe } } };
}

/** The SDK refuses faulty arguments by itself, before the tool hears of them. */
export const reportingFaults = <Output>(
  { '~standard': standard }: StandardSchemaWithJSON<unknown, Output>,
  report: (fault: ApiError) => void,
): StandardSchemaWithJSON<unknown, Output> => ({
  '~standard': {
    ...standard,
    async validate(given) {
      const result = await standard.validate(given);
      const issue = result.issues?.[0];
      const field = issue?.path?.[0];
      if (issue)
        report(typeof field === 'string' ? invalidField(field, issue.message) : new ApiError('invalid_request'));
      return result;
    },
  },
});

/** Models write null or "" for what they leave unset, and lists and maps as JSON text, just as scripts do. */
export const readArguments = (given: object) =>
  Object.fromEntries(
    Object.entries(given)
      .map(([name, value]) => [name, readField(name, value)])
      .filter(([, value]) => value !== undefined),
  );
