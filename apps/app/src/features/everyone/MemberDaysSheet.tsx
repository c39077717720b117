import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { spanLength, type CompactMember, type Snapshot } from '@tripspan/core';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { markedRuns } from '../../trip/marked-runs';
import { memberName, memberTraits, quotedNote } from '../../trip/member-words';
import { STATUS_NAMES } from '../../trip/status-names';
import { StatusGlyph } from '../../trip/StatusGlyph';
import { factLine } from '../../trip/turnout-words';
import { useMembership } from '../../trip/useMembership';
import { Row, RowGroup } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

interface Props {
  snapshot: Snapshot;
  member: CompactMember;
  onClose: () => void;
}

export function MemberDaysSheet({ snapshot, member, onClose }: Props) {
  const { t } = useLingui();
  const format = useDateFormat();
  const { me } = useMembership(snapshot);
  const runs = markedRuns(snapshot.group.windowStart, member.days);
  return (
    <Sheet
      title={memberName(member, me?.userId)}
      subtitle={factLine(
        member.answered ? t`Answered` : t(STATUS_NAMES.silent),
        memberTraits(member),
      )}
      onClose={onClose}
    >
      {member.note && <Text>{quotedNote(member)}</Text>}
      {runs.length === 0 && (
        <Text tone="secondary">
          {member.answered
            ? t`Free on every day.`
            : t`No days marked yet, so every day counts as free.`}
        </Text>
      )}
      {(['unavailable', 'maybe'] as const).map((status) => {
        const marked = runs.filter((run) => run.status === status);
        return (
          marked.length > 0 && (
            <RowGroup key={status} title={t(STATUS_NAMES[status])}>
              {marked.map((run) => (
                <Row
                  key={run.start}
                  leading={<StatusGlyph status={status} size={22} />}
                  label={format.spanWithWeekdays(run)}
                  trailing={
                    <Text variant="small" tone="secondary">
                      {plural(spanLength(run), { one: '# day', other: '# days' })}
                    </Text>
                  }
                />
              ))}
            </RowGroup>
          )
        );
      })}
    </Sheet>
  );
}
