import type { Day, Span } from '@tripspan/core';
import { useEffect, useState } from 'react';
import { useClient, useOnline } from '../../state/useClient';
import { usePreferences } from '../../state/usePreferences';

export type HolidayNames = ReadonlyMap<Day, string>;

/** A span's public holidays in the place that the user picked; null without one, or until they are known. */
export function useHolidays({ start, end }: Span): HolidayNames | null {
  const client = useClient();
  const online = useOnline();
  const place = usePreferences().holidayPlace;
  const key = `${place} ${start} ${end}`;
  const [known, setKnown] = useState<{ key: string; names: HolidayNames } | null>(null);

  useEffect(() => {
    if (!place) return;
    let wanted = true;
    client.holidays.within(place, { start, end }).then(
      (holidays) => {
        const names = new Map(holidays.map(({ date, name }) => [date, name]));
        if (wanted) setKnown({ key, names });
      },
      // A calendar works without its holidays, and asks again when the connection returns.
      () => {},
    );
    return () => {
      wanted = false;
    };
  }, [client, online, key, place, start, end]);

  return known?.key === key ? known.names : null;
}
