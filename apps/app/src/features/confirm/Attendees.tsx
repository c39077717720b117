import { useLingui } from '@lingui/react/macro';
import { countPeople, daysDuring, type CompactMember, type Snapshot } from '@tripspan/core';
import { View } from 'react-native';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { markedRuns } from '../../trip/marked-runs';
import { memberName, memberTraits, quotedNote } from '../../trip/member-words';
import { listNames } from '../../trip/name-list';
import { STATUS_NAMES } from '../../trip/status-names';
import type { TileStatus } from '../../trip/status-shapes';
import { StatusGlyph } from '../../trip/StatusGlyph';
import { isSilentOn, TURNOUT_ORDER, type Turnout } from '../../trip/turnout';
import { factLine } from '../../trip/turnout-words';
import { useMembership } from '../../trip/useMembership';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';

/** The members by what a span is to them. Those with nothing to add share a line. */
export function Attendees({ snapshot, turnout }: { snapshot: Snapshot; turnout: Turnout }) {
  const { t } = useLingui();
  const styles = useStyles();
  const format = useDateFormat();
  const { me } = useMembership(snapshot);
  const nameOf = (member: CompactMember) => memberName(member, me?.userId);

  function detailOf(member: CompactMember, status: TileStatus): string {
    const runs = markedRuns(turnout.start, daysDuring(snapshot.group, member.days, turnout));
    return factLine(
      runs
        .filter((run) => run.status === status)
        .map((run) => format.spanWithWeekdays(run))
        .join(', '),
      status === 'maybe' && isSilentOn(turnout, member) && t(STATUS_NAMES.silent),
      memberTraits(member),
      quotedNote(member),
    );
  }

  return (
    <View style={styles.card}>
      {TURNOUT_ORDER.filter((status) => turnout.members[status].length > 0).map((status, index) => {
        const members = turnout.members[status];
        const title = status === 'free' ? t`Available` : t(STATUS_NAMES[status]);
        const plain = members.filter((member) => !detailOf(member, status));
        return (
          <Stack
            key={status}
            role="group"
            aria-label={title}
            style={[styles.section, index > 0 && styles.later]}
          >
            <Inline>
              <StatusGlyph status={status} />
              <Stack grow>
                <Text level={3} variant="strong">
                  {title}
                </Text>
              </Stack>
              <Text variant="strong" tone="secondary">
                {countPeople(members)}
              </Text>
            </Inline>
            <Stack style={styles.people}>
              {plain.length > 0 && <Text>{listNames(plain.map(nameOf), Infinity)}</Text>}
              {members
                .filter((member) => !plain.includes(member))
                .map((member) => (
                  <Stack key={member.userId}>
                    <Text>{nameOf(member)}</Text>
                    <Text variant="small" tone="secondary">
                      {detailOf(member, status)}
                    </Text>
                  </Stack>
                ))}
            </Stack>
          </Stack>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    paddingHorizontal: space.l,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  section: { gap: space.xs, paddingVertical: space.m },
  later: { borderTopWidth: 1, borderTopColor: colors.line },
  people: { gap: 6, paddingLeft: 26 },
}));
