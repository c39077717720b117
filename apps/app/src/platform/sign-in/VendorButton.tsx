import { AppleButton } from '@invertase/react-native-apple-authentication';
import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { use } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SchemeContext, useColors } from '../../ui/theme';
import { radius } from '../../ui/tokens';
import type { VendorButtonOrNone, VendorButtonProps } from '../types';

function NativeButton({ name, pending, onPress }: VendorButtonProps) {
  const scheme = use(SchemeContext);
  const { accent } = useColors();
  // Neither button has a busy state of its own.
  if (pending) {
    return (
      <View accessible role="progressbar" style={[styles.button, styles.waiting]}>
        <ActivityIndicator color={accent} />
      </View>
    );
  }
  return name === 'apple' ? (
    <AppleButton
      buttonType={AppleButton.Type.CONTINUE}
      buttonStyle={scheme === 'dark' ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      cornerRadius={radius.control}
      style={styles.button}
      onPress={onPress}
    />
  ) : (
    <GoogleSigninButton
      size={GoogleSigninButton.Size.Wide}
      color={scheme}
      style={styles.button}
      onPress={onPress}
    />
  );
}

export const VendorButton: VendorButtonOrNone = NativeButton;

const styles = StyleSheet.create({
  button: { width: '100%', height: 48 },
  waiting: { justifyContent: 'center' },
});
