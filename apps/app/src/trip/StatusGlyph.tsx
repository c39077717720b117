import { StyleSheet } from 'react-native';
import { tilePaths, type TileStatus } from './status-shapes';
import { StatusTiles } from './StatusTiles';

/** A status as a small tile, to stand beside its name. */
export function StatusGlyph({ status, size = 18 }: { status: TileStatus; size?: number }) {
  const box = { x: 0, y: 0, width: size, height: size };
  const paths = tilePaths([status], () => box, size * 0.28);
  return <StatusTiles paths={paths} width={size} height={size} style={styles.glyph} />;
}

const styles = StyleSheet.create({ glyph: { flexShrink: 0 } });
