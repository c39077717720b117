import type { Weekday } from '@tripspan/core';

// Unicode CLDR's week data. Hermes and some browsers have no `Intl.Locale.getWeekInfo`.
const COUNTRIES_STARTING_ON: [Weekday, string][] = [
  [5, 'MV'],
  [6, 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'],
  [
    7,
    'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT ' +
      'MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW',
  ],
];

export function firstWeekdayIn(country: string | null): Weekday {
  const match = COUNTRIES_STARTING_ON.find(([, codes]) => codes.split(' ').includes(country ?? ''));
  return match?.[0] ?? 1;
}
