import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { EventProblem } from '@tripspan/core/calendar';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Banner } from '../../../ui/Banner';

const NAMED = 5;

/** The events that the user has to check by hand. */
export function ImportProblems({ problems }: { problems: readonly EventProblem[] }) {
  const { t } = useLingui();

  function describe(reason: EventProblem['reason']): string | null {
    const affected = problems.filter((problem) => problem.reason === reason);
    const count = affected.length;
    if (count === 0) return null;
    const titles = affected.slice(0, NAMED).map(({ title, line }) => title || t`line ${line}`);
    const names = (count > NAMED ? [...titles, '…'] : titles).join(', ');
    return reason === 'unreadable'
      ? t`${plural(count, {
          one: `# event could not be read and is left out: ${names}`,
          other: `# events could not be read and are left out: ${names}`,
        })}`
      : t`${plural(count, {
          one: `# event has an unknown time zone and may be a day off: ${names}`,
          other: `# events have an unknown time zone and may be a day off: ${names}`,
        })}`;
  }

  return [describe('unreadable'), describe('unknown_zone')].map(
    (text) => text && <Banner key={text} kind="warning" icon={TriangleAlert} text={text} />,
  );
}
