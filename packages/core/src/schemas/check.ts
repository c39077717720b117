import type Joi from 'joi';
import { Refusal, type Problem, type Reason } from '../errors.ts';

const REASONS: Readonly<Record<string, Reason>> = {
  'any.required': 'required',
  'string.empty': 'required',
  'array.min': 'required',
  'string.max': 'too_long',
  'array.max': 'too_long',
  'number.min': 'out_of_range',
  'number.max': 'out_of_range',
};

const WORDING = { errors: { wrap: { label: false } } } as const;

function toProblem(
  { type, path, message, context }: Joi.ValidationErrorItem,
  input: unknown,
): Problem {
  // An alternative that failed for a cause of its own tells more than "matches none".
  const [cause] = (context?.details ?? []) as Joi.ValidationErrorItem[];
  if (cause) return toProblem(cause, input);

  const [field, index] = path;
  return {
    code: 'invalid',
    message: field === undefined ? 'The request must be a JSON object' : message.slice(0, 300),
    reason: (context?.reason as Reason | undefined) ?? REASONS[type] ?? 'malformed',
    ...(field !== undefined && { field: String(field).slice(0, 100) }),
    ...seqAt(input, field, index),
  };
}

/** The queue entry that a fault lies in, so that a device can drop that one and send the rest. */
function seqAt(input: unknown, field?: string | number, index?: string | number): { seq?: number } {
  const batch = input as {
    changes: ({ seq?: unknown } | null)[];
    answer?: { seq?: unknown } | null;
  };
  const entry =
    field === 'answer'
      ? batch.answer
      : field === 'changes' && typeof index === 'number'
        ? batch.changes[index]
        : null;
  return typeof entry?.seq === 'number' ? { seq: entry.seq } : {};
}

/** Returns the input in its clean form, or throws a `Refusal` for the first fault. */
export function check<Value>(schema: Joi.ObjectSchema<Value>, input: unknown): Value {
  const result = schema.validate(input ?? null, WORDING);
  if (!result.error) return result.value;
  const { code, message, ...details } = toProblem(result.error.details[0]!, input);
  throw new Refusal(code, message, details);
}

/** Every fault of a form, so that each can be shown at its field. */
export function findProblems(schema: Joi.ObjectSchema, input: unknown): Problem[] {
  const { error } = schema.validate(input ?? null, { ...WORDING, abortEarly: false });
  return error?.details.map((detail) => toProblem(detail, input)) ?? [];
}
