import { dayOfMonth } from '../../../trip/month-grid/months';
import type { DayButtonProps } from './DayButton';
import './DayButton.css';

/** The browser's own button. A Pressable would render five times in a tap, for its press and focus. */
export function DayButton({ day, label, color, numeralSize, onPress, ...rest }: DayButtonProps) {
  return (
    <button
      {...rest}
      type="button"
      role="button"
      aria-label={label}
      onClick={({ shiftKey }) => onPress(shiftKey)}
      className="day-button"
      style={{ color, fontSize: numeralSize }}
    >
      {dayOfMonth(day)}
    </button>
  );
}
