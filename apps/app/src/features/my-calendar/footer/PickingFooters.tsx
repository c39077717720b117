import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Pointer from 'lucide-react-native/icons/pointer';
import { useStore } from 'zustand';
import { useDateFormat } from '../../../trip/dates/useDateFormat';
import { Button } from '../../../ui/Button';
import { Footer } from '../../../ui/Footer';
import type { Brush } from '../painting/brush';
import { Strip } from './Strip';

export function RangeFooter({ brush }: { brush: Brush }) {
  const { t } = useLingui();
  const format = useDateFormat();
  const from = useStore(brush.store, ({ stroke }) => stroke?.from);
  const day = from && format.dayAndMonth(from);
  return (
    <>
      <Strip
        isNews
        icon={Pointer}
        text={day ? t`From ${day}. Now tap the last day.` : t`Tap the first day of the range.`}
      />
      <Footer>
        <Button grow kind="secondary" label={t`Cancel`} onPress={brush.cancel} />
      </Footer>
    </>
  );
}

export function OnlyDaysFooter({ brush }: { brush: Brush }) {
  const { t } = useLingui();
  const count = useStore(brush.store, ({ onlyDays }) => onlyDays?.size ?? 0);
  return (
    <>
      <Strip
        isNews
        icon={Pointer}
        text={t`Tap or drag the days you can go. All the others will be crossed out.`}
      />
      <Footer>
        <Button grow kind="secondary" label={t`Cancel`} onPress={brush.cancel} />
        <Button
          grow
          disabled={count === 0}
          label={t`${plural(count, { 0: 'Save', one: 'Save # day', other: 'Save # days' })}`}
          onPress={brush.saveOnlyDays}
        />
      </Footer>
    </>
  );
}
