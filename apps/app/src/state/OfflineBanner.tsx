import { useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../ui/Banner';
import { useOnline } from './useClient';

export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useLingui();
  if (useOnline()) return null;
  return <Banner kind="warning" icon={WifiOff} text={t`You're offline`} style={style} />;
}
