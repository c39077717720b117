import { useLingui } from '@lingui/react/macro';
import { LOCALES, type Locale, type Weekday } from '@tripspan/core';
import { useAction } from '../../state/useAction';
import { useClient, useOnline } from '../../state/useClient';
import { setPreferences, usePreferences } from '../../state/usePreferences';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { Card } from '../../ui/Card';
import { space } from '../../ui/tokens';
import { Choice } from './Choice';

/** Each in its own language, so that it can be found from any other. */
const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  pt: 'Português',
};

const WEEK_STARTS = [1, 6, 7] as const;

export function DeviceSettings() {
  const { t } = useLingui();
  const client = useClient();
  const online = useOnline();
  const format = useDateFormat();
  const { language, chosenWeekStart, theme } = usePreferences();
  const tellServer = useAction(() =>
    client.account.update({ locale: usePreferences.getState().locale }),
  );
  const automatic = t`Automatic`;

  return (
    <Card style={{ gap: space.l }}>
      <Choice
        label={t`Theme`}
        options={
          [
            ['system', automatic],
            ['light', t`Light`],
            ['dark', t`Dark`],
          ] as const
        }
        value={theme}
        onChange={(theme) => setPreferences({ theme })}
      />
      <Choice<Weekday | null>
        label={t`Week starts on`}
        options={[
          [null, automatic],
          ...WEEK_STARTS.map((day) => [day, format.weekday(day)] as const),
        ]}
        value={chosenWeekStart}
        onChange={(weekStart) => setPreferences({ weekStart })}
      />
      <Choice<Locale | null>
        label={t`Language`}
        hint={t`All but English are model-translated.`}
        options={[
          [null, automatic],
          ...LOCALES.map((locale) => [locale, LANGUAGE_NAMES[locale]] as const),
        ]}
        value={language}
        onChange={(language) => {
          setPreferences({ language });
          if (online) tellServer.run();
        }}
      />
    </Card>
  );
}
