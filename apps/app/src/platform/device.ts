import { getCountry, getLocales, getTimeZone } from 'react-native-localize';
import { firstWeekdayIn } from './first-weekday';
import type { Device } from './types';

export const device: Device = {
  languageTags: () => getLocales().map(({ languageTag }) => languageTag),
  timeZone: getTimeZone,
  country: getCountry,
  firstWeekday: () => firstWeekdayIn(getCountry()),
};
