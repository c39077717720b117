import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { makeStyles } from './theme';
import { hideToast, resumeToast, type ToastContent } from './toast';
import { radius, space, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';
import { typefaces } from './typefaces';
import { useAnnouncement } from './useAnnouncement';
import { useTextScale } from './useTextScale';

const FOOTER_CLEARANCE = 88;

const config = {
  toast: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastCard {...props} />,
};

/** One at the app's root. Each sheet has its own, since a modal covers the root's. */
export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  const textScale = useTextScale();
  useEffect(
    // A sheet's last act is often a toast, which has to outlive it.
    () => () => void setTimeout(resumeToast, 0),
    [],
  );
  return (
    <Toast
      config={config}
      // Left alone, the library keeps an unseen card of its own: a tab stop, and wider than a small phone.
      type="toast"
      position="bottom"
      bottomOffset={bottom + FOOTER_CLEARANCE * textScale}
      swipeable={false}
      // Sliding in, it would cross the footer unseen and take a tap meant for its button.
      animationConfig={{ type: 'timing', duration: 0 }}
    />
  );
}

function ToastCard({ text, kind, action }: ToastContent) {
  const { t } = useLingui();
  const styles = useStyles();
  useAnnouncement(text);
  return (
    <View role="alert" style={styles.card}>
      {kind === 'error' && <Icon glyph={CircleAlert} tone="page" />}
      <View style={styles.content}>
        <Text variant="small" tone="page" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="smallStrong" tone="page" style={styles.actionText}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      <IconButton label={t`Dismiss`} icon={X} tone="page" onPress={hideToast} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '92%',
    maxWidth: 440,
    paddingLeft: space.s,
    paddingVertical: 2,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.22)',
  },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: typefaces.scaled(120), padding: space.s },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.s },
  actionText: { textDecorationLine: 'underline' },
}));
