import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Proposal } from '@tripspan/core/calendar';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../../trip/dates/useDateFormat';
import { STATUS_NAMES } from '../../../trip/status-names';
import { StatusGlyph } from '../../../trip/StatusGlyph';
import { Button } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { RowGroup } from '../../../ui/Row';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { radius, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

const FIRST_ROWS = 8;
const MORE_ROWS = 40;

const REASONS = {
  allDay: msg`all day`,
  long: msg`12 hours or more`,
  birthday: msg`every year`,
  short: msg`short`,
  tentative: msg`tentative`,
};

interface Props {
  title: string;
  proposals: readonly Proposal[];
  chosen: ReadonlySet<string>;
  onChoose: (proposals: readonly Proposal[], on: boolean) => void;
}

export function ProposalList({ title, proposals, chosen, onChoose }: Props) {
  const { t } = useLingui();
  const [shown, setShown] = useState(FIRST_ROWS);
  if (proposals.length === 0) return null;
  const hidden = proposals.length - shown;
  return (
    <RowGroup title={title}>
      {proposals.slice(0, shown).map((proposal) => (
        <ProposalRow
          key={proposal.id}
          proposal={proposal}
          isChosen={chosen.has(proposal.id)}
          onChange={(on) => onChoose([proposal], on)}
        />
      ))}
      {hidden > 0 && (
        <Button
          kind="plain"
          label={t`Show more (${hidden})`}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </RowGroup>
  );
}

interface RowProps {
  proposal: Proposal;
  isChosen: boolean;
  onChange: (on: boolean) => void;
}

function ProposalRow({ proposal: { title, kind, status, spans }, isChosen, onChange }: RowProps) {
  const { t } = useLingui();
  const first = useDateFormat().spanWithWeekdays(spans[0]!);
  const repeats = spans.length - 1;
  const when = repeats
    ? t`${plural(repeats, { one: `${first} and # more time`, other: `${first} and # more times` })}`
    : first;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      onPress={() => onChange(!isChosen)}
      style={styles.row}
    >
      <Icon
        glyph={isChosen ? SquareCheck : Square}
        tone={isChosen ? 'accent' : 'secondary'}
        size={22}
      />
      <Stack grow>
        <Text numberOfLines={2}>{title || t`Untitled event`}</Text>
        <Text variant="small" tone="secondary">
          {when} · {t(REASONS[status === 'maybe' ? 'tentative' : kind])}
        </Text>
      </Stack>
      {isChosen && (
        <Inline role="img" aria-label={t(STATUS_NAMES[status])}>
          <StatusGlyph status={status} size={22} />
        </Inline>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
});
