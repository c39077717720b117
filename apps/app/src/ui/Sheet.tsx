import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { SecondTapShield } from './SecondTapShield';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './theme';
import { ToastHost } from './ToastHost';
import { COLUMN_WIDTH, MOTION_MS, radius, space } from './tokens';
import { useReducedMotion } from './useReducedMotion';

interface Props {
  title: string;
  subtitle?: string;
  /** The close button, a tap outside, Escape and Android's back button. */
  onClose: () => void;
  footer?: ReactNode;
  /** False when the content scrolls by itself; the sheet then takes its full height, unpadded. */
  scroll?: boolean;
  children?: ReactNode;
}

/** Open while it is mounted: rises from the foot of a phone, floats in the middle of a wider screen. */
export function Sheet({ title, subtitle, onClose, footer, scroll = true, children }: Props) {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const floating = useWindowDimensions().width > COLUMN_WIDTH + 2 * space.xl;
  const visible = useTurnToShow();
  // A modal would stay in front of a screen that covers its own.
  const isOnTop = useIsFocused();
  const translateY = useRise(visible);
  const paddingBottom = space.l + (footer ? 0 : insets.bottom);
  return (
    <Modal
      transparent
      visible={visible && isOnTop}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          style={[
            styles.stage,
            floating && styles.stageFloating,
            { paddingTop: insets.top + space.xl },
          ]}
        >
          <View
            aria-hidden
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <SecondTapShield />
          <Animated.View
            style={[
              styles.sheet,
              floating && styles.floating,
              !scroll && styles.tall,
              { transform: [{ translateY }] },
            ]}
          >
            <Inline style={styles.header}>
              <Stack grow style={styles.titles}>
                <Text level={2} variant="title">
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="small" tone="secondary">
                    {subtitle}
                  </Text>
                ) : null}
              </Stack>
              <IconButton label={t`Close`} icon={X} onPress={onClose} />
            </Inline>
            {scroll ? (
              <ScrollView
                tabIndex={Platform.OS === 'web' ? 0 : undefined}
                keyboardShouldPersistTaps="handled"
                style={styles.scroller}
                contentContainerStyle={[styles.content, { paddingBottom }]}
              >
                {children}
              </ScrollView>
            ) : (
              <Stack grow>{children}</Stack>
            )}
            {footer && (
              <View>
                <Footer>{footer}</Footer>
                <SecondTapShield />
              </View>
            )}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const DISMISSAL_MS = 50;

/** iOS may refuse a sheet while the one that it replaces is still going, and nothing would try again. */
function useTurnToShow(): boolean {
  const [visible, setVisible] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return visible;
}

function useRise(visible: boolean): Animated.Value {
  const still = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(still ? 0 : space.xl));
  useEffect(() => {
    if (!visible) return;
    Animated.timing(offset, {
      toValue: 0,
      duration: MOTION_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [offset, visible]);
  return offset;
}

const useStyles = makeStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  stageFloating: { justifyContent: 'center', paddingBottom: space.xl },
  sheet: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  floating: {
    maxWidth: 520,
    maxHeight: 780,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.line,
  },
  tall: { flexGrow: 1 },
  header: {
    alignItems: 'flex-start',
    paddingTop: space.m,
    paddingLeft: space.l,
    paddingRight: space.s,
    paddingBottom: space.xs,
  },
  titles: { paddingTop: 7, gap: 2 },
  scroller: { flexGrow: 0 },
  content: { gap: space.l, paddingHorizontal: space.l, paddingTop: space.s },
}));
