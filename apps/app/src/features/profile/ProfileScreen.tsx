import { useLingui } from '@lingui/react/macro';
import { initialOf } from '@tripspan/core';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import Shield from 'lucide-react-native/icons/shield';
import { Linking } from 'react-native';
import { saveFile } from '../../platform/share';
import { OfflineBanner } from '../../state/OfflineBanner';
import { useAction } from '../../state/useAction';
import { useClient, useClientState, useUser } from '../../state/useClient';
import { useServerPage } from '../../state/useServerPage';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { Row, RowGroup } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { DeleteAccountRow } from './DeleteAccountRow';
import { DeviceSettings } from './DeviceSettings';
import { NameField } from './NameField';
import { NoticeSettings } from './NoticeSettings';
import { SignOutRow } from './SignOutRow';

interface Props {
  onBack: () => void;
  onAddSignIn: () => void;
}

export function ProfileScreen({ onBack, onAddSignIn }: Props) {
  const { t } = useLingui();
  const client = useClient();
  const user = useUser();
  const contactEmail = useClientState(({ config }) => config?.contactEmail);
  const openPage = useServerPage();
  const contact = useAction(() => Linking.openURL(`mailto:${contactEmail}`));
  const download = useAction(async () => {
    const text = await client.account.exportData();
    await saveFile({ name: 'tripspan-data.json', mimeType: 'application/json', text });
  });
  if (!user) return null;

  const name = user.displayName ?? '';
  const isGuest = user.authProvider === 'guest';
  const method = {
    guest: t`Guest on this device`,
    email: t`Signed in by email`,
    apple: t`Signed in with Apple`,
    google: t`Signed in with Google`,
  }[user.authProvider];

  return (
    <Screen header={<Header title={t`Profile`} onBack={onBack} />}>
      <OfflineBanner />
      <Card style={{ gap: space.l }}>
        <Inline gap="m">
          <Avatar initial={initialOf(name)} size={48} />
          <Stack grow>
            <Text variant="strong">{user.email ?? name}</Text>
            <Text variant="small" tone="secondary">
              {method}
            </Text>
          </Stack>
        </Inline>
        <NameField savedName={name} />
        {isGuest && <Button kind="secondary" label={t`Add a sign-in`} onPress={onAddSignIn} />}
      </Card>
      <NoticeSettings user={user} />
      <DeviceSettings />
      <RowGroup>
        <Row icon={Download} label={t`Download my data`} onPress={() => download.run()} />
        <Row role="link" icon={Shield} label={t`Privacy`} onPress={() => openPage('privacy')} />
        <Row role="link" icon={FileText} label={t`Terms`} onPress={() => openPage('terms')} />
        {contactEmail ? (
          <Row
            role="link"
            icon={Mail}
            label={t`Contact`}
            detail={contactEmail}
            onPress={() => contact.run()}
          />
        ) : null}
      </RowGroup>
      <RowGroup>
        <SignOutRow isGuest={isGuest} onAddSignIn={onAddSignIn} />
        <DeleteAccountRow />
      </RowGroup>
    </Screen>
  );
}
