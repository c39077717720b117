import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

/** Whether a small phone or large text leaves no room for decoration beside a line of words. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useTextScale() < 360;
}
