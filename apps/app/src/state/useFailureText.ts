import { useLingui } from '@lingui/react/macro';
import { Offline } from '@tripspan/client';
import { ERROR_STATUS, Refusal, type Problem } from '@tripspan/core';
import { useCallback } from 'react';
import { wordingOf } from './problem-wording';

function isProblem(value: unknown): value is Problem {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    String(value.code) in ERROR_STATUS
  );
}

/** Words any error, or a `Problem`, in the user's language. */
export function useFailureText(): (failure: unknown) => string {
  const { t } = useLingui();
  return useCallback(
    (failure) => {
      if (failure instanceof Offline) return t`You're offline`;
      const problem = failure instanceof Refusal ? failure.problem : failure;
      return isProblem(problem) ? t(wordingOf(problem)) : t`That didn’t work. Please try again.`;
    },
    [t],
  );
}
