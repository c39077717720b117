import { useLingui } from '@lingui/react/macro';
import { foldText, type HolidayPlace } from '@tripspan/core';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { device } from '../../../platform/device';
import { useFailureText } from '../../../state/useFailureText';
import { setPreferences, usePreferences } from '../../../state/usePreferences';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Loading } from '../../../ui/Loading';
import { Row, RowGroup } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/tokens';
import { HolidayCredit } from './HolidayCredit';
import { usePlaces } from './usePlaces';

const setPlace = (holidayPlace: string | null) => setPreferences({ holidayPlace });

/** A country, then one of its regions if it has any. The choice holds for all trips on this device. */
export function HolidaySheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const [country, setCountry] = useState<HolidayPlace | null>(null);
  return (
    <Sheet
      scroll={false}
      title={t`Public holidays`}
      subtitle={t`See them on the calendar, and how many days off a trip needs.`}
      onClose={onClose}
      footer={<Button grow label={t`Done`} onPress={onClose} />}
    >
      <ScrollView
        key={country?.code}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {country ? (
          <Regions country={country} onBack={() => setCountry(null)} />
        ) : (
          <Countries onPick={setCountry} />
        )}
        <HolidayCredit />
      </ScrollView>
    </Sheet>
  );
}

/** "osterreich" finds Österreich. */
function Countries({ onPick }: { onPick: (country: HolidayPlace) => void }) {
  const { t } = useLingui();
  const loading = usePlaces();
  const current = usePreferences().holidayPlace?.split('-')[0];
  const [search, setSearch] = useState('');
  if (!loading.outcome || 'error' in loading.outcome) return <NotLoaded {...loading} />;

  const { places } = loading.outcome;
  const sought = foldText(search);
  const suggested = places.filter(({ code }) => code === current || code === device.country());
  const listed = places.filter((place) =>
    sought
      ? foldText(place.name).includes(sought) || foldText(place.code) === sought
      : !suggested.includes(place),
  );
  const rowOf = (place: HolidayPlace) => (
    <PlaceRow
      key={place.code}
      label={place.name}
      isChosen={place.code === current}
      onPress={() => {
        if (place.code !== current) setPlace(place.code);
        onPick(place);
      }}
    />
  );

  return (
    <>
      <TextField
        label={t`Search countries`}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
        inputMode="search"
      />
      {!sought && (
        <RowGroup title={t`Suggested`}>
          {suggested.map(rowOf)}
          <PlaceRow label={t`No holidays`} isChosen={!current} onPress={() => setPlace(null)} />
        </RowGroup>
      )}
      {listed.length > 0 ? (
        <RowGroup title={t`Countries`}>{listed.map(rowOf)}</RowGroup>
      ) : (
        <Text role="status" tone="secondary">{t`No country of that name has holidays here.`}</Text>
      )}
    </>
  );
}

function Regions({ country, onBack }: { country: HolidayPlace; onBack: () => void }) {
  const { t } = useLingui();
  const loading = usePlaces(country.code);
  const { holidayPlace } = usePreferences();
  const regions = loading.outcome && 'places' in loading.outcome ? loading.outcome.places : null;
  const countryName = country.name;
  return (
    <>
      <Banner
        text={t`Now showing: ${countryName}`}
        action={{ label: t`Change`, onPress: onBack }}
      />
      {!regions && <NotLoaded {...loading} />}
      {regions?.length ? (
        <RowGroup title={t`Region (optional)`}>
          {[{ ...country, name: t`Whole country` }, ...regions].map(({ code, name }) => (
            <PlaceRow
              key={code}
              label={name}
              isChosen={code === holidayPlace}
              onPress={() => setPlace(code)}
            />
          ))}
        </RowGroup>
      ) : null}
    </>
  );
}

function PlaceRow({
  label,
  isChosen,
  onPress,
}: {
  label: string;
  isChosen: boolean;
  onPress: () => void;
}) {
  const { t } = useLingui();
  return (
    <Row
      label={label}
      detail={isChosen ? t`Chosen` : undefined}
      trailing={isChosen && <Icon glyph={Check} tone="accent" />}
      onPress={onPress}
    />
  );
}

function NotLoaded({ outcome, retry }: ReturnType<typeof usePlaces>) {
  const { t } = useLingui();
  const failureText = useFailureText();
  if (!outcome || !('error' in outcome)) return <Loading />;
  return (
    <Banner
      kind="warning"
      text={failureText(outcome.error)}
      action={{ label: t`Retry`, onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.l, paddingHorizontal: space.l, paddingVertical: space.s },
});
