import { device } from '../../platform/device';
import { useToday } from '../../state/useClient';
import { usePreferences } from '../../state/usePreferences';
import { createDateFormat, type DateFormat } from './date-format';

const formats = new Map<string, DateFormat>();

function formatFor(language: string | null, thisYear: string): DateFormat {
  const key = `${language} ${thisYear}`;
  let format = formats.get(key);
  if (!format) {
    // The device's region still decides the order of day and month in a language chosen in Profile.
    const tag = device.languageTags().find((tag) => !language || tag.startsWith(language));
    format = createDateFormat(tag ?? language ?? 'en', thisYear);
    formats.set(key, format);
  }
  return format;
}

/** The same object until the language or the year changes. */
export function useDateFormat(): DateFormat {
  return formatFor(usePreferences().language, useToday().slice(0, 4));
}
