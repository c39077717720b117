import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from './Footer';
import { makeStyles } from './theme';
import { COLUMN_WIDTH, PAGE_WIDTH, space } from './tokens';

interface Props {
  /** Stays put above the content: a `Header`, banners. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Uses a wide screen's room, where a form keeps to one column. */
  wide?: boolean;
  /** False when the content scrolls by itself; it then gets no padding either. */
  scroll?: boolean;
  /** Centres short content between header and footer. */
  centered?: boolean;
  children: ReactNode;
}

/** A page that keeps clear of the notch, the home bar and the keyboard. */
export function Screen({ header, footer, wide, scroll = true, centered, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxWidth = wide ? PAGE_WIDTH : COLUMN_WIDTH;
  const column = [styles.column, { maxWidth }];
  const paddingBottom = space.xl + (footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header && <View style={column}>{header}</View>}
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            column,
            styles.content,
            centered && styles.centered,
            { paddingBottom },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {footer && <Footer maxWidth={maxWidth}>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.l, paddingHorizontal: space.l, paddingTop: space.s },
  centered: { justifyContent: 'center' },
}));
