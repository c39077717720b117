import { useMemo, useState, type ComponentProps } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { usePreferences } from '../../../state/usePreferences';
import { WeekdayHeader } from '../../../trip/month-grid/WeekdayHeader';
import { makeStyles } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import { typefaces } from '../../../ui/typefaces';
import { useTextScale } from '../../../ui/useTextScale';
import { metricsFor } from './layout';
import { MonthList } from './MonthList';

type Props = Omit<ComponentProps<typeof MonthList>, 'metrics' | 'height'>;

/** Measures its room, from which the months work out all their sizes. */
export function CalendarGrid(props: Props) {
  const { weekStart } = usePreferences();
  const styles = useStyles();
  const textScale = useTextScale();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const metrics = useMemo(() => metricsFor(room.width, textScale), [room.width, textScale]);

  // A screen that is covered by another measures zero, which must not empty the calendar.
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setRoom(layout);
  }

  return (
    <>
      <View style={[styles.header, { paddingHorizontal: metrics.margin }]}>
        <WeekdayHeader weekStart={weekStart} />
      </View>
      <View onLayout={onLayout} style={styles.room}>
        {room.width > 0 && <MonthList {...props} metrics={metrics} height={room.height} />}
      </View>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { paddingBottom: space.xs, borderBottomWidth: 1, borderBottomColor: colors.line },
  // Its height is the least that it takes; with less room, the whole pane scrolls.
  room: { height: typefaces.scaled(120), flexGrow: 1 },
}));
