import { useLingui } from '@lingui/react/macro';
import { Refusal, type Invite } from '@tripspan/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { OfflineBanner } from '../../state/OfflineBanner';
import { useAction } from '../../state/useAction';
import { useClient, useClientState, useUser } from '../../state/useClient';
import { useFailureText } from '../../state/useFailureText';
import { Button } from '../../ui/Button';
import { FieldNote } from '../../ui/FieldNote';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { useIsWide } from '../../ui/useIsWide';
import { DeadInvite, InviteCard } from './InviteCard';
import { inviteIn } from './typed-invite';
import { useInvitePreview } from './useInvitePreview';

interface Props {
  /** From an invite link, if one was opened. */
  code?: string;
  secret?: string;
  onJoined: (groupId: string) => void;
  onBack: () => void;
}

/** Joining for someone who is signed in, by a link or by a code. */
export function JoinScreen({ code, secret, ...props }: Props) {
  return code && secret ? (
    <ByLink code={code} secret={secret} {...props} />
  ) : (
    <ByCode key={code} code={code ?? ''} {...props} />
  );
}

/** A refusal is about the invite, so it stays on the screen. Anything else is a toast with Retry. */
function useJoin(onJoined: Props['onJoined']) {
  const client = useClient();
  const failureText = useFailureText();
  const [refusal, setRefusal] = useState<string | null>(null);
  const { run, pending } = useAction(async ({ code, secret }: Invite) => {
    setRefusal(null);
    try {
      onJoined(await client.groups.join(code, secret ?? undefined));
      void client.account.enablePush();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      setRefusal(failureText(error));
    }
  });
  return { run, pending, refusal, clearRefusal: () => setRefusal(null) };
}

function ByCode({ code, onJoined, onBack }: Omit<Required<Props>, 'secret'>) {
  const { t } = useLingui();
  const join = useJoin(onJoined);
  const [typed, setTyped] = useState({ shown: code, secret: null as string | null });
  const submit = () => join.run({ code: inviteIn(typed.shown).code, secret: typed.secret });

  function onChangeText(text: string) {
    const { code, secret } = inviteIn(text);
    const wasPasted = text.length - typed.shown.length > 1;
    setTyped({ shown: wasPasted ? code : text, secret });
    join.clearRefusal();
  }

  return (
    <Screen header={<Header title={t`Join a trip`} onBack={onBack} />}>
      <OfflineBanner />
      <TextField
        code
        autoFocus
        label={t`Invite code`}
        hint={t`Type the six characters, or paste the link or the whole message.`}
        error={join.refusal}
        value={typed.shown}
        style={Platform.OS === 'web' && styles.code}
        onChangeText={onChangeText}
        onSubmitEditing={submit}
        submitBehavior="submit"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
      />
      <Button label={t`Join`} pending={join.pending} onPress={submit} />
    </Screen>
  );
}

function ByLink({ code, secret, onJoined, onBack }: Required<Props>) {
  const { t } = useLingui();
  const client = useClient();
  const isWide = useIsWide();
  const name = useUser()?.displayName ?? '';
  const join = useJoin(onJoined);
  const { preview, isDead } = useInvitePreview(code, secret);

  // The link in the group's chat is also how members come back.
  const joinedId = useClientState(
    ({ list }) => list.groups?.find(({ inviteCode }) => inviteCode === code)?.id,
  );
  const open = useEffectEvent((groupId: string) => join.pending || onJoined(groupId));
  useEffect(() => void client.groups.refreshList(), [client]);
  useEffect(() => void (joinedId && open(joinedId)), [joinedId]);

  if (isDead) {
    return (
      <Screen>
        <DeadInvite>
          <Button kind="secondary" label={t`Go to your trips`} onPress={onBack} />
        </DeadInvite>
      </Screen>
    );
  }
  return (
    <Screen centered={isWide}>
      <InviteCard preview={preview} />
      <OfflineBanner />
      <FieldNote error={join.refusal} />
      <Button
        label={t`Join as ${name}`}
        pending={join.pending}
        onPress={() => join.run({ code, secret })}
      />
      <Button kind="plain" label={t`Not now`} onPress={onBack} />
    </Screen>
  );
}

// A phone's keyboard types capitals by itself.
const styles = StyleSheet.create({ code: { textTransform: 'uppercase' } });
