import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from './Text';
import { useColors } from './theme';

/** Import each one alone: `import Share from 'lucide-react-native/icons/share'`. */
export type Glyph = LucideIcon;

/** Decoration only: the control around it carries the label. */
export function Icon({
  glyph: Glyph,
  tone = 'text',
  size = 20,
  filled,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}) {
  const color = useColors()[tone];
  return <Glyph aria-hidden size={size} color={color} fill={filled ? color : 'none'} />;
}
