import type { ComponentProps } from 'react';
import { Platform, Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<ComponentProps<typeof Pressable>, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Added while a mouse is over it. */
  hoverStyle?: StyleProp<ViewStyle>;
}

/** A button without a look of its own, which shows that it was pressed. */
export function Touchable({ style, hoverStyle, tabIndex, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      // Only a browser gets the arrow keys that lead to what is no tab stop. Android moves the focus itself.
      tabIndex={Platform.OS === 'web' ? tabIndex : undefined}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && hoverStyle,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
