import { useWindowDimensions } from 'react-native';

/** Whether there is room for two panes side by side. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 900;
}
