import { useLingui } from '@lingui/react/macro';
import { cleanLine, LIMITS, Refusal } from '@tripspan/core';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { useFailureText } from '../../state/useFailureText';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { useIsWide } from '../../ui/useIsWide';
import { DeadInvite, InviteCard } from './InviteCard';
import { useInvitePreview } from './useInvitePreview';

interface Props {
  code: string;
  secret: string;
  onJoined: (groupId: string) => void;
  onSignIn: () => void;
}

/** Where an invite link lands for someone who is signed out: a name, one tap, and they are in. */
export function InviteScreen({ code, secret, onJoined, onSignIn }: Props) {
  const { t } = useLingui();
  const client = useClient();
  const isWide = useIsWide();
  const failureText = useFailureText();
  const { inviteLink, preview, isDead } = useInvitePreview(code, secret);
  const [displayName, setDisplayName] = useState('');
  const [takenName, setTakenName] = useState<string | null>(null);

  const join = useAction(
    async (allowSameName: boolean) => {
      setTakenName(null);
      try {
        onJoined(await client.auth.joinAsGuest({ inviteLink, displayName, allowSameName }));
      } catch (error) {
        if (!(error instanceof Refusal) || error.problem.reason !== 'name_taken') throw error;
        return setTakenName(cleanLine(displayName));
      }
      // A browser's permission prompt would stand between a guest and the calendar.
      if (Platform.OS !== 'web') void client.account.enablePush();
    },
    { fields: ['displayName'] },
  );

  if (isDead) {
    return (
      <Screen>
        <DeadInvite>
          <Button kind="secondary" label={t`Sign in`} onPress={onSignIn} />
        </DeadInvite>
      </Screen>
    );
  }

  const isFull = preview !== null && preview.memberCount >= LIMITS.members;
  if (isFull || preview?.guestsAllowed === false) {
    const text = isFull
      ? failureText({ code: 'full' })
      : failureText({ code: 'forbidden', reason: 'guests_off' });
    return (
      <Screen>
        <InviteCard preview={preview} />
        <Banner kind={isFull ? 'warning' : 'info'} text={text} />
        <Button label={t`Sign in`} onPress={onSignIn} />
      </Screen>
    );
  }

  return (
    <Screen centered={isWide}>
      <InviteCard preview={preview} />
      <TextField
        autoFocus
        label={t`Your name`}
        hint={t`No account needed.`}
        error={join.errors.displayName}
        value={displayName}
        onChangeText={(typed) => {
          setDisplayName(typed);
          join.clearErrors();
        }}
        onSubmitEditing={() => join.run(false)}
        submitBehavior="submit"
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="go"
      />
      <Button label={t`Join`} pending={join.pending} onPress={() => join.run(false)} />
      <Button kind="plain" label={t`I have an account`} onPress={onSignIn} />
      {takenName && (
        <Dialog
          title={t`${takenName} is already in this trip`}
          message={t`If that’s you, open the link in the browser or app where you joined, or sign in. Joining twice would count you as two people.`}
          cancelLabel={t`That’s me`}
          confirmLabel={t`I’m someone else`}
          onConfirm={() => join.run(true)}
          onClose={() => setTakenName(null)}
        />
      )}
    </Screen>
  );
}
