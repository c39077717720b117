import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  detail?: string;
  icon?: Glyph;
  /** In place of an icon: an `Avatar`, say. */
  leading?: ReactNode;
  trailing?: ReactNode;
  destructive?: boolean;
  role?: 'button' | 'link';
  onPress?: () => void;
}

/** A line of a menu or list. Put several in a `RowGroup`. */
export function Row({
  label,
  detail,
  icon,
  leading,
  trailing,
  destructive,
  role = 'button',
  onPress,
}: Props) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <Icon glyph={icon} tone={destructive ? 'danger' : 'secondary'} /> : leading}
      <Stack grow>
        <Text tone={destructive ? 'danger' : 'text'}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable role={role} onPress={onPress} style={styles.row} hoverStyle={styles.hover}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

/** A card of rows with lines between them, under an optional title. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <Stack gap="s">
      {title ? (
        <Text level={2} variant="smallStrong" tone="secondary">
          {title}
        </Text>
      ) : null}
      <View style={styles.group}>
        {rows.flatMap((row, index) =>
          index ? [<View key={index} style={styles.line} />, row] : [row],
        )}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 52,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.card - 1,
  },
  hover: { backgroundColor: colors.hover },
  group: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  line: { height: 1, marginHorizontal: space.l, backgroundColor: colors.line },
}));
