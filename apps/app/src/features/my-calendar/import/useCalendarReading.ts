import type { Span } from '@tripspan/core';
import { readCalendarInSteps, type CalendarReading } from '@tripspan/core/calendar';
import { useEffect, useRef, useState } from 'react';
import { device } from '../../../platform/device';

/** Short enough to leave every frame its time. */
const SLICE_MS = 10;

type State =
  | { stage: 'choosing'; error?: unknown }
  | { stage: 'reading'; progress: number }
  | { stage: 'read'; reading: CalendarReading };

/** Reads a calendar in slices, so that the screen stays alive. Closing the sheet abandons it. */
export function useCalendarReading(span: Span) {
  const [state, setState] = useState<State>({ stage: 'choosing' });
  const latestRun = useRef(0);
  useEffect(() => () => void latestRun.current++, []);

  /** `text` resolves with null if the user chose nothing. */
  async function read(text: Promise<string | null>) {
    const run = ++latestRun.current;
    const show = (next: State) => run === latestRun.current && setState(next);
    try {
      const content = await text;
      if (content === null) return void show({ stage: 'choosing' });
      const steps = readCalendarInSteps(content, { ...span, timeZone: device.timeZone() });
      let step = steps.next();
      while (!step.done && run === latestRun.current) {
        show({ stage: 'reading', progress: step.value });
        await new Promise((resume) => setTimeout(resume, 0));
        const untilMs = Date.now() + SLICE_MS;
        while (!step.done && Date.now() < untilMs) step = steps.next();
      }
      if (step.done) show({ stage: 'read', reading: step.value });
    } catch (error) {
      show({ stage: 'choosing', error });
    }
  }

  return {
    state,
    read,
    reset: () => {
      latestRun.current++;
      setState({ stage: 'choosing' });
    },
  };
}
