import { useEffect } from 'react';
import { lazyPart } from '../state/lazy-part';

const SHEET = { quietly: true };

export const BestDates = lazyPart(
  async () => (await import('../features/best-dates/BestDates')).BestDates,
);
export const Everyone = lazyPart(
  async () => (await import('../features/everyone/Everyone')).Everyone,
);
export const SpanSheet = lazyPart(
  async () => (await import('../features/confirm/SpanSheet')).SpanSheet,
  SHEET,
);
export const ReopenDialog = lazyPart(
  async () => (await import('../features/confirm/ReopenDialog')).ReopenDialog,
  SHEET,
);
export const InviteSheet = lazyPart(
  async () => (await import('../features/invite/InviteSheet')).InviteSheet,
  SHEET,
);
export const MenuSheet = lazyPart(
  async () => (await import('../features/people/MenuSheet')).MenuSheet,
  SHEET,
);
export const NudgeSheet = lazyPart(
  async () => (await import('../features/people/NudgeSheet')).NudgeSheet,
  SHEET,
);
export const PartySheet = lazyPart(
  async () => (await import('../features/people/PartySheet')).PartySheet,
  SHEET,
);

const PARTS = [
  BestDates,
  Everyone,
  SpanSheet,
  ReopenDialog,
  InviteSheet,
  MenuSheet,
  NudgeSheet,
  PartySheet,
];
const PREFETCH_AFTER_MS = 1000;

/** Fetches the other tabs and the sheets once the calendar has had the network to itself. */
export function usePrefetchedParts(): void {
  useEffect(() => {
    const timer = setTimeout(() => PARTS.forEach((part) => part.prefetch()), PREFETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}
