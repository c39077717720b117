import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  planImport,
  proposeMarks,
  type CalendarReading,
  type Proposal,
} from '@tripspan/core/calendar';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useMemo, useState } from 'react';
import { useClientState } from '../../../state/useClient';
import { useDateFormat } from '../../../trip/dates/useDateFormat';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Sheet } from '../../../ui/Sheet';
import { Toggle } from '../../../ui/Toggle';
import { ownMember } from '../own-marks';
import type { PageProps } from '../quick-fill/page';
import { ImportProblems } from './ImportProblems';
import { ProposalList } from './ProposalList';

interface Props extends PageProps {
  reading: CalendarReading;
  onRestart: () => void;
}

/** What would be marked and why, with a say on every event. */
export function ImportPreview({ groupId, markable, reading, onApply, onRestart, onClose }: Props) {
  const { t } = useLingui();
  const format = useDateFormat();
  const group = useClientState(({ groups }) => groups[groupId]?.snapshot?.group);
  const days = useClientState((state) => ownMember(state, groupId)?.days ?? '');
  const proposals = useMemo(() => proposeMarks(reading.occurrences, markable), [reading, markable]);
  const [chosen, setChosen] = useState(
    () => new Set(idsOf(proposals.filter((one) => one.suggested))),
  );
  const [replacing, setReplacing] = useState(false);
  if (!group) return null;

  function choose(some: readonly Proposal[], on: boolean) {
    const next = new Set(chosen);
    for (const id of idsOf(some)) next[on ? 'add' : 'delete'](id);
    setChosen(next);
  }

  const { additions, replacements } = planImport(
    proposals.filter(({ id }) => chosen.has(id)),
    { group, days },
  );
  const changes = replacing ? [...additions, ...replacements] : additions;
  const count = changes.length;
  const clashes = replacements.length;
  const meetings = proposals.filter(({ kind }) => kind === 'short');
  const hasMeetings = meetings.some(({ id }) => chosen.has(id));
  const meetingCount = meetings.reduce((sum, { spans }) => sum + spans.length, 0);
  const list = { chosen, onChoose: choose };
  const dates = format.span(markable);

  return (
    <Sheet
      title={t`Import from my calendar`}
      subtitle={dates}
      onClose={onClose}
      footer={
        <>
          <Button grow kind="secondary" label={t`Back`} onPress={onRestart} />
          <Button
            grow
            disabled={count === 0}
            label={t`${plural(count, { 0: 'Nothing to mark', one: 'Mark # day', other: 'Mark # days' })}`}
            onPress={() => onApply(changes)}
          />
        </>
      }
    >
      <ImportProblems problems={reading.problems} />
      {proposals.length === 0 && (
        <EmptyState
          icon={CalendarCheck}
          title={t`Nothing in the way`}
          message={t`This calendar has no events on these days. If you keep another one, import that too.`}
        />
      )}
      {clashes > 0 && (
        <Card>
          <Toggle
            label={t`Replace my own marks`}
            hint={t`${plural(clashes, {
              one: 'You marked # of these days differently.',
              other: 'You marked # of these days differently.',
            })}`}
            value={replacing}
            onChange={setReplacing}
          />
        </Card>
      )}
      <ProposalList
        {...list}
        title={t`Whole days`}
        proposals={proposals.filter((one) => one.suggested)}
      />
      <ProposalList
        {...list}
        title={t`Birthdays and anniversaries`}
        proposals={proposals.filter(({ kind }) => kind === 'birthday')}
      />
      {meetings.length > 0 && (
        <Card>
          <Toggle
            label={t`Short meetings too`}
            hint={t`${plural(meetingCount, {
              one: '# event of less than 12 hours',
              other: '# events of less than 12 hours',
            })}`}
            value={hasMeetings}
            onChange={(on) => choose(meetings, on)}
          />
        </Card>
      )}
      <ProposalList {...list} title={t`Short meetings`} proposals={meetings} />
    </Sheet>
  );
}

const idsOf = (proposals: readonly Proposal[]) => proposals.map(({ id }) => id);
