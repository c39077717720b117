import { useLingui } from '@lingui/react/macro';
import type { User } from '@tripspan/core';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Platform } from 'react-native';
import { useAction } from '../../state/useAction';
import { useClient, useClientState } from '../../state/useClient';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Toggle } from '../../ui/Toggle';

export function NoticeSettings({ user }: { user: User }) {
  const { t } = useLingui();
  const client = useClient();
  const permission = useClientState(({ pushPermission }) => pushPermission);
  const sendsMail = useClientState(({ config }) => config?.signIn.email === 'mail');
  const email = useAction((emailNotices: boolean) => client.account.update({ emailNotices }));
  return (
    <>
      {permission === 'denied' && (
        <Banner
          icon={BellOff}
          text={
            Platform.OS === 'web'
              ? t`Notifications are off. Allow them in your browser’s settings for this site.`
              : t`Notifications are off. Allow them for Tripspan in your phone’s settings.`
          }
        />
      )}
      {permission === 'undecided' && (
        <Banner
          icon={Bell}
          text={t`Get a notification when dates are confirmed.`}
          action={{ label: t`Turn on`, onPress: () => void client.account.enablePush() }}
        />
      )}
      {user.email && sendsMail && (
        <Card>
          <Toggle
            label={t`Email notices`}
            hint={t`Sent only when no phone of yours takes notifications.`}
            value={user.emailNotices}
            onChange={(on) => email.run(on)}
          />
        </Card>
      )}
    </>
  );
}
