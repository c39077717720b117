import { useLingui } from '@lingui/react/macro';
import { confirmedSpanOf, LIMITS, spanCovers, windowOf, type Group } from '@tripspan/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useEffectEvent, useRef, useState, type ComponentRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { useAction } from '../../state/useAction';
import { useClient, useOnline, useToday } from '../../state/useClient';
import { useFailureText } from '../../state/useFailureText';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Stepper } from '../../ui/Stepper';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/tokens';
import {
  changesBetween,
  draftOf,
  newDraft,
  problemsOf,
  settingsOf,
  type Draft,
  type Errors,
} from './draft';
import { MoreOptions } from './MoreOptions';
import { WindowField } from './WindowField';

interface Props {
  /** The trip to edit; without one, a new trip is made. */
  group?: Group;
  onSaved: (groupId: string) => void;
  onBack: () => void;
}

export function TripForm({ group, onSaved, onBack }: Props) {
  const { t } = useLingui();
  const client = useClient();
  const today = useToday();
  const online = useOnline();
  const format = useDateFormat();
  const failureText = useFailureText();
  const [initial] = useState(() => (group ? draftOf(group) : newDraft(today)));
  const [draft, setDraft] = useState(initial);
  const [hasTried, setTried] = useState(false);
  const [showsMore, setShowsMore] = useState(group !== undefined);
  const [asksToReset, setAsksToReset] = useState(false);
  const [savedId, setSavedId] = useState<string | null>(null);

  const nameField = useRef<ComponentRef<typeof TextInput>>(null);

  const changes = changesBetween(initial, draft);
  const hasChanges = Object.keys(changes).length > 0;
  const problems = problemsOf(draft, today, group && initial);
  const confirmed = group && confirmedSpanOf(group);
  const lostDates =
    confirmed && !spanCovers(windowOf(draft), confirmed) && format.spanWithWeekdays(confirmed);

  const save = useAction(
    async () => {
      setAsksToReset(false);
      if (group) {
        if (hasChanges) await client.groups.update(group.id, changes);
        return setSavedId(group.id);
      }
      setSavedId((await client.groups.create(settingsOf(draft))).id);
      void client.account.enablePush();
    },
    { fields: Object.keys(draft) as (keyof Draft)[] },
  );

  // Leaving waits for a render, in which the guard learns that nothing is left to lose.
  const leave = useEffectEvent(onSaved);
  useEffect(() => void (savedId && leave(savedId)), [savedId]);

  function submit() {
    setTried(true);
    if (problems.some(({ field }) => field === 'name')) nameField.current?.focus();
    if (problems.length > 0) return;
    if (lostDates) setAsksToReset(true);
    else save.run();
  }

  const errors: Errors = { ...save.errors };
  for (const problem of hasTried ? problems : []) {
    errors[problem.field as keyof Draft] ??= failureText(problem);
  }
  function onChange(change: Partial<Draft>) {
    setDraft({ ...draft, ...change });
    save.clearErrors();
  }
  const isExpanded = showsMore || Boolean(errors.answerBy ?? errors.expectedNames);
  const fields = { draft, errors, onChange };

  return (
    <Screen
      header={<Header title={group ? t`Edit trip` : t`New trip`} onBack={onBack} />}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Banner kind="danger" text={t`Check the fields marked above.`} style={styles.notice} />
          )}
          {!online && <Banner kind="warning" text={t`You're offline`} style={styles.notice} />}
          <Button grow label={t`Save`} pending={save.pending} onPress={submit} />
        </>
      }
    >
      <TextField
        ref={nameField}
        autoFocus={!group}
        label={t`Trip name`}
        placeholder={t`Ski week, Lisbon, cousins’ reunion…`}
        error={errors.name}
        value={draft.name}
        onChangeText={(name) => onChange({ name })}
        returnKeyType="done"
      />
      <WindowField {...fields} />
      <Card style={styles.numbers}>
        <Stepper
          label={t`Trip length`}
          hint={t`Days in a row`}
          error={errors.tripLength}
          value={draft.tripLength}
          min={1}
          max={LIMITS.tripDays}
          onChange={(tripLength) => onChange({ tripLength })}
        />
        <Stepper
          label={t`Minimum headcount`}
          hint={t`The fewest people you’d go with, you included`}
          error={errors.minHeadcount}
          value={draft.minHeadcount}
          min={1}
          max={LIMITS.headcount}
          onChange={(minHeadcount) => onChange({ minHeadcount })}
        />
      </Card>
      <Button
        kind="plain"
        icon={isExpanded ? ChevronUp : ChevronDown}
        label={t`More options`}
        aria-expanded={isExpanded}
        onPress={() => setShowsMore(!isExpanded)}
        style={styles.more}
      />
      {isExpanded && <MoreOptions {...fields} />}
      {asksToReset && lostDates && (
        <Dialog
          destructive
          title={t`Give up the confirmed dates?`}
          message={t`${lostDates} is not inside the new window. The trip goes back to Planning, and everyone is told.`}
          confirmLabel={t`Save anyway`}
          onConfirm={() => save.run()}
          onClose={() => setAsksToReset(false)}
        />
      )}
      <DiscardGuard hasChanges={hasChanges && savedId === null} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  numbers: { gap: space.l },
  more: { alignSelf: 'flex-start' },
  notice: { width: '100%' },
});
