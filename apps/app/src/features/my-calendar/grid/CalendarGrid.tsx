import { useMemo, useState, type ComponentProps } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePreferences } from '../../../state/usePreferences';
import { WeekdayHeader } from '../../../trip/month-grid/WeekdayHeader';
import { makeStyles } from '../../../ui/theme';
import { space } from '../../../ui/tokens';
import { typefaces } from '../../../ui/typefaces';
import { useTextScale } from '../../../ui/useTextScale';
import { metricsFor } from './layout';
import { MonthList } from './MonthList';

interface Props extends Omit<ComponentProps<typeof MonthList>, 'metrics' | 'height'> {
  width: number;
}

/** Stands in for the measured height, so that the first frame has its days. */
const USUAL_SHARE_OF_SCREEN = 0.65;

/** Gives the months their room, from which they work out all their sizes. */
export function CalendarGrid({ width, ...props }: Props) {
  const { weekStart } = usePreferences();
  const styles = useStyles();
  const textScale = useTextScale();
  const [height, setHeight] = useState(useWindowDimensions().height * USUAL_SHARE_OF_SCREEN);
  const metrics = useMemo(() => metricsFor(width, textScale), [width, textScale]);

  return (
    <>
      <View style={[styles.header, { paddingHorizontal: metrics.margin }]}>
        <WeekdayHeader weekStart={weekStart} />
      </View>
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={styles.room}
      >
        <MonthList {...props} {...{ metrics, height }} />
      </View>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { paddingBottom: space.xs, borderBottomWidth: 1, borderBottomColor: colors.line },
  // Its height is the least that it takes; with less room, the whole pane scrolls.
  room: { height: typefaces.scaled(120), flexGrow: 1 },
}));
