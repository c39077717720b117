import { useLingui } from '@lingui/react/macro';
import { statusAt } from '@tripspan/core';
import { StyleSheet, View } from 'react-native';
import { Ribbon } from '../../trip/Ribbon';
import { tilePaths } from '../../trip/status-shapes';
import { StatusTiles } from '../../trip/StatusTiles';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

/** Three friends' days. The four under the ribbon suit them all. */
const FRIENDS = ['uu.....m', '.m....uu', 'u.......'];
const COLUMNS = 8;
const STEP = 35;
const TILE = 31;

const PATHS = tilePaths(
  FRIENDS.flatMap((days) => [...days].map((_, offset) => statusAt(days, offset))),
  (index) => ({
    x: (index % COLUMNS) * STEP,
    y: Math.floor(index / COLUMNS) * STEP,
    width: TILE,
    height: TILE,
  }),
  9,
);

const lengthOf = (tiles: number) => (tiles - 1) * STEP + TILE;

export function Welcome() {
  const { t } = useLingui();
  return (
    <Stack gap="s" style={styles.welcome}>
      <View style={styles.picture}>
        <StatusTiles paths={PATHS} width={lengthOf(COLUMNS)} height={lengthOf(FRIENDS.length)} />
        <Ribbon style={styles.ribbon} />
      </View>
      <Text level={1} variant="display" centered>
        Tripspan
      </Text>
      <Text tone="secondary" centered style={styles.line}>
        {t`Everyone crosses out the days they can’t go. What’s left is your trip.`}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  welcome: { alignItems: 'center', paddingVertical: space.l },
  picture: { gap: space.s, marginBottom: space.l },
  ribbon: { height: 6, marginLeft: 2 * STEP, width: lengthOf(4) },
  line: { maxWidth: 320 },
});
