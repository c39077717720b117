import { matchLocale, type Locale, type Weekday } from '@tripspan/core';
import { create } from 'zustand';
import { device } from '../platform/device';
import { preferences } from '../platform/preferences';

/** What the user has chosen on this device. Null follows the device's own setting. */
interface Choices {
  language: Locale | null;
  weekStart: Weekday | null;
  theme: 'system' | 'light' | 'dark';
  holidayPlace: string | null;
}

type Preferences = Omit<Choices, 'weekStart'> & {
  weekStart: Weekday;
  chosenWeekStart: Weekday | null;
  /** The language in use. */
  locale: Locale;
};

const KEY = 'choices';

let choices: Choices = { language: null, weekStart: null, theme: 'system', holidayPlace: null };

const resolve = (): Preferences => ({
  ...choices,
  weekStart: choices.weekStart ?? device.firstWeekday(),
  chosenWeekStart: choices.weekStart,
  locale: choices.language ?? matchLocale(device.languageTags()),
});

export const usePreferences = create(resolve);

function adopt(change: Partial<Choices> | undefined): void {
  choices = { ...choices, ...change };
  usePreferences.setState(resolve());
}

// Where storage is refused, choices last until the app closes; the client reports that failure.
const ignore = () => undefined;

export async function loadPreferences(): Promise<void> {
  adopt(await preferences.read<Partial<Choices>>(KEY).catch(ignore));
}

export function setPreferences(change: Partial<Choices>): void {
  adopt(change);
  preferences.write(KEY, choices).catch(ignore);
}
