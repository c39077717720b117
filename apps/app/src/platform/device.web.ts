import { firstWeekdayIn } from './first-weekday';
import type { Device } from './types';

// Some Linux browsers report POSIX names such as `en-US@posix`, which Intl refuses.
const languageTags = () => navigator.languages.map((tag) => tag.replace(/[@.].*/, ''));

function country(): string | null {
  const { region } = new Intl.Locale(languageTags()[0] ?? 'und').maximize();
  return region && /^[A-Z]{2}$/.test(region) ? region : null;
}

export const device: Device = {
  languageTags,
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  country,
  firstWeekday: () => firstWeekdayIn(country()),
};
