import { useWindowDimensions } from 'react-native';

/** How much larger than usual the user has set text, for sizes that have to be worked out. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
