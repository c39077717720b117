import { useLingui } from '@lingui/react/macro';
import { SignInCancelled } from '@tripspan/client';
import { Refusal } from '@tripspan/core';
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { showToast, withdrawToast, type ToastContent } from '../ui/toast';
import { useFailureText } from './useFailureText';

interface Action<Args extends unknown[], Field extends string> {
  /** The same function on every render. Unless `overlapping`, it does nothing while an earlier run is pending. */
  run: (...args: Args) => void;
  pending: boolean;
  errors: Partial<Record<Field, string>>;
  clearErrors: () => void;
}

const WORTH_RETRYING = ['internal', 'unavailable', 'rate_limited'];

/** Something that the user starts and that can fail: at one of `fields` if named, else in a toast. */
export function useAction<Args extends unknown[], const Field extends string = never>(
  act: (...args: Args) => Promise<unknown>,
  { fields = [], overlapping = false }: { fields?: readonly Field[]; overlapping?: boolean } = {},
): Action<Args, Field> {
  const { t } = useLingui();
  const failureText = useFailureText();
  const [pending, setPending] = useState(false);
  const [errors, setErrors] = useState<Partial<Record<Field, string>>>({});
  const isRunning = useRef(false);
  // A Retry that outlived a later success, or the screen, would create a second trip.
  const retryOffer = useRef<ToastContent | null>(null);
  const isMounted = useRef(false);
  const latest = useRef<(...args: Args) => Promise<void>>(null);

  const run = useCallback((...args: Args) => void latest.current?.(...args), []);
  const clearErrors = useCallback(() => setErrors({}), []);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      withdrawToast(retryOffer.current);
    };
  }, []);

  function report(failure: unknown, retry: () => void) {
    if (failure instanceof SignInCancelled) return;
    const text = failureText(failure);
    const problem = failure instanceof Refusal ? failure.problem : null;
    const field = fields.find((name) => name === problem?.field);
    if (field && isMounted.current) return setErrors((others) => ({ ...others, [field]: text }));
    const mayPass = !problem || WORTH_RETRYING.includes(problem.code);
    if (!mayPass || !isMounted.current) return showToast({ kind: 'error', text });
    retryOffer.current = { kind: 'error', text, action: { label: t`Retry`, onPress: retry } };
    showToast(retryOffer.current);
  }

  useLayoutEffect(() => {
    latest.current = async (...args) => {
      if (isRunning.current && !overlapping) return;
      withdrawToast(retryOffer.current);
      isRunning.current = true;
      setPending(true);
      clearErrors();
      try {
        await act(...args);
      } catch (failure) {
        report(failure, () => run(...args));
      } finally {
        isRunning.current = false;
        setPending(false);
      }
    };
  });

  return { run, pending, errors, clearErrors };
}
