import { use, useEffect, type ReactNode } from 'react';
import { Appearance, StatusBar, View } from 'react-native';
import { SchemeContext, useColors } from './theme';
import type { Scheme } from './tokens';

interface Props {
  /** Null while the app follows the system. */
  chosenScheme: Scheme | null;
  children: ReactNode;
}

/** The app's outermost view, which also gives the system's bars, keyboard and sheets the app's colours. */
export function Window({ chosenScheme, children }: Props) {
  useEffect(() => Appearance.setColorScheme(chosenScheme ?? 'auto'), [chosenScheme]);
  return (
    <View style={{ flex: 1, backgroundColor: useColors().page }}>
      <StatusBar barStyle={use(SchemeContext) === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}
