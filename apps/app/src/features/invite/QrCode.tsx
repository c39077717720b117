import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { palettes, radius } from '../../ui/tokens';

const SIDE = 184;
const QUIET_ZONE = 4;

/** Dark on light in either theme, since not every camera reads an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const modules = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg aria-hidden width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={modules.join('')} fill={palettes.light.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { borderRadius: radius.control, backgroundColor: palettes.light.card },
});
