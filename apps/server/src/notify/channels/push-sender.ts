import type { Notice } from '@tripspan/core';
import type { PushOutcome } from '../outcome.ts';

export interface PushSender {
  send(deviceToken: string, notice: Notice): Promise<PushOutcome>;
  close?(): Promise<void>;
}

/** How long a push service keeps trying a device that is switched off. */
export const PUSH_LIFETIME_SECONDS = 3 * 24 * 60 * 60;

/** "Confirmed" and "reopened" share a key, so that a device shows only the later of them. */
export function replacementKey({ type, groupId }: Notice): string | undefined {
  return type === 'confirmed' || type === 'reopened' ? `dates-${groupId}` : undefined;
}
