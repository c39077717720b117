import { Linking } from 'react-native';
import { ports } from './ports';
import { useAction } from './useAction';

/** Opens one of the server's own pages in the browser. */
export function useServerPage(): (page: 'privacy' | 'terms') => void {
  return useAction((page: string) => Linking.openURL(`${ports.serverUrl}/${page}`)).run;
}
