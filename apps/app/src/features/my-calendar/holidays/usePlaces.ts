import type { HolidayPlace } from '@tripspan/core';
import { useEffect, useState } from 'react';
import { useClient, useOnline } from '../../../state/useClient';

type Outcome = { places: HolidayPlace[] } | { error: unknown };

/** All countries or, given one, its regions. Null while they load. */
export function usePlaces(country?: string): { outcome: Outcome | null; retry: () => void } {
  const client = useClient();
  const online = useOnline();
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    client.holidays.places(country).then(
      (places) => setOutcome({ places }),
      (error: unknown) => setOutcome({ error }),
    );
  }, [client, country, online, attempt]);

  function retry() {
    setOutcome(null);
    setAttempt(attempt + 1);
  }
  return { outcome, retry };
}
