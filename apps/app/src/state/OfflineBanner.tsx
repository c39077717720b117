import { useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../ui/Banner';
import { useOnline } from './useClient';

interface Props {
  /** For a screen on which no days are marked. */
  brief?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function OfflineBanner({ brief, style }: Props) {
  const { t } = useLingui();
  if (useOnline()) return null;
  return (
    <Banner
      kind="warning"
      icon={WifiOff}
      text={t`You're offline`}
      detail={brief ? undefined : t`Days that you mark are sent when you’re back.`}
      style={style}
    />
  );
}
