import type { BodyOf } from '@tripspan/core';
import type { bodySchemas } from '@tripspan/core/schemas';
import { Offline } from '../failures.ts';

type Schemas = typeof bodySchemas;

/** A body in its clean form, or a `Refusal`. joi is large, so it is loaded only once a form is sent. */
export async function checked<Name extends keyof Schemas>(
  name: Name,
  body: BodyOf<Name>,
): Promise<BodyOf<Name>> {
  const schemas = await import('@tripspan/core/schemas').catch(() => {
    throw new Offline();
  });
  return schemas.check<unknown>(schemas.bodySchemas[name], body) as BodyOf<Name>;
}
