import { use, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { SchemeContext, useColors } from './theme';

/** The app's outermost view, which also gives the system's own bars the app's colours. */
export function Window({ children }: { children: ReactNode }) {
  return (
    <View style={{ flex: 1, backgroundColor: useColors().page }}>
      <StatusBar barStyle={use(SchemeContext) === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}
