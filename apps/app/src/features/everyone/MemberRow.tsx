import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { DAY_CHARS, type CompactMember } from '@tripspan/core';
import { memo } from 'react';
import { memberTraits } from '../../trip/member-words';
import { STATUS_NAMES } from '../../trip/status-names';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface Props {
  id: string;
  member: CompactMember;
  isMe: boolean;
  isTabStop: boolean;
  height: number;
  onPress: (userId: string) => void;
}

/** A member's pinned name, which also speaks for their row of the drawing. */
export const MemberRow = memo(function MemberRow(props: Props) {
  const { id, member, isMe, isTabStop, height, onPress } = props;
  const { t } = useLingui();
  const styles = useStyles();
  const { days, answered } = member;
  const name = isMe ? t`You` : member.displayName;
  const traits = memberTraits(member);
  const count = (char: string) => days.split(char).length - 1;
  const summary = [
    name,
    traits,
    plural(count(DAY_CHARS.unavailable), { one: '# day unavailable', other: '# days unavailable' }),
    plural(count(DAY_CHARS.maybe), { one: '# maybe', other: '# maybes' }),
    !answered && t(STATUS_NAMES.silent),
  ];
  return (
    <Touchable
      id={id}
      testID="member-row"
      aria-label={summary.filter(Boolean).join(', ')}
      tabIndex={isTabStop ? 0 : -1}
      onPress={() => onPress(member.userId)}
      style={[styles.row, { height }]}
      hoverStyle={styles.hover}
    >
      <Text
        variant={isMe ? 'smallStrong' : 'small'}
        tone={answered || isMe ? 'text' : 'secondary'}
        numberOfLines={1}
      >
        {name}
      </Text>
      {traits ? (
        <Text variant="caption" tone="secondary" numberOfLines={1}>
          {traits}
        </Text>
      ) : null}
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  row: {
    justifyContent: 'center',
    overflow: 'hidden',
    paddingLeft: space.l,
    paddingRight: space.xs,
    outlineOffset: -2,
  },
  hover: { backgroundColor: colors.hover },
}));
