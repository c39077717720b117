import { Button } from '../../../ui/Button';
import { Icon, type Glyph } from '../../../ui/Icon';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';
import { space, TOUCH_TARGET } from '../../../ui/tokens';

interface Props {
  text: string;
  icon: Glyph;
  /** Sets it apart from the standing hint. */
  isNews?: boolean;
  action?: { label: string; onPress: () => void };
}

/** The line above the footer. It has room for two lines of text, so that its height stays put. */
export function Strip({ text, icon, isNews, action }: Props) {
  const styles = useStyles();
  const tone = isNews ? 'text' : 'secondary';
  return (
    <Inline style={[styles.strip, isNews && styles.news]}>
      <Icon glyph={icon} tone={isNews ? 'accent' : tone} size={18} />
      <Text aria-live="polite" variant="small" tone={tone} style={styles.text}>
        {text}
      </Text>
      {action && <Button kind="plain" {...action} />}
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: {
    minHeight: TOUCH_TARGET + 1,
    paddingLeft: space.l,
    paddingRight: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.page,
  },
  news: { backgroundColor: colors.free },
  text: { flex: 1, paddingVertical: 3 },
}));
