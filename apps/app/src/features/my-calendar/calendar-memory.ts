import type { Place } from './grid/layout';
import { createBrushStore } from './painting/brush';

export type CalendarMemory = ReturnType<typeof createCalendarMemory>;

/** What outlasts My calendar's move between a tab and a pane, as when a tablet is turned. */
export function createCalendarMemory() {
  let place: Place | null = null;
  return {
    brushStore: createBrushStore(),
    place: () => place,
    keepPlace: (next: Place) => void (place = next),
  };
}
