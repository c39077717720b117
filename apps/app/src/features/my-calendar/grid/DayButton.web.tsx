import { dayOfMonth } from '../../../trip/month-grid/months';
import type { DayButtonProps } from './DayButton';
import './DayButton.css';

/** The browser's own button. A Pressable would render five times in a tap, for its press and focus. */
export function DayButton(props: DayButtonProps) {
  const { id, day, label, color, numeralSize, disabled, isTabStop, onPress } = props;
  return (
    <button
      {...{ id, disabled }}
      type="button"
      role="button"
      aria-label={label}
      tabIndex={isTabStop ? 0 : -1}
      onClick={({ shiftKey }) => onPress(shiftKey)}
      className="day-button"
      style={{ color, fontSize: numeralSize }}
    >
      {dayOfMonth(day)}
    </button>
  );
}
