import { useDiscardQuestion } from './useDiscardQuestion';

/** Asks before changes are lost, however the user leaves: a button, a swipe or the system's Back. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  return useDiscardQuestion(hasChanges).question;
}
