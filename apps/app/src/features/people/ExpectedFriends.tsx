import { useLingui } from '@lingui/react/macro';
import { cleanLine, initialOf, splitNames, type Group } from '@tripspan/core';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row, RowGroup } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';

interface Props {
  group: Group;
  canEdit: boolean;
  typed: string;
  setTyped: (typed: string) => void;
}

export function ExpectedFriends({ group, canEdit, typed, setTyped }: Props) {
  const { t } = useLingui();
  const client = useClient();
  const { id, expectedNames } = group;

  const add = useAction(
    async () => {
      await client.groups.update(id, { expectedNames: [...expectedNames, ...splitNames(typed)] });
      setTyped('');
    },
    { fields: ['expectedNames'] },
  );
  const remove = useAction((name: string) =>
    client.groups.update(id, { expectedNames: expectedNames.filter((other) => other !== name) }),
  );
  const hasName = cleanLine(typed) !== '';

  return (
    <>
      {expectedNames.length > 0 && (
        <RowGroup title={t`Not joined yet`}>
          {expectedNames.map((name) => (
            <Row
              key={name}
              leading={<Avatar dashed initial={initialOf(name)} />}
              label={name}
              trailing={
                canEdit && (
                  <IconButton
                    label={t`Remove ${name}`}
                    icon={X}
                    tone="secondary"
                    disabled={remove.pending}
                    onPress={() => remove.run(name)}
                    style={styles.remove}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      )}
      {canEdit && (
        <Stack gap="s">
          <TextField
            label={t`Who else do you expect?`}
            hint={t`Separate names with commas. Each goes when that friend joins.`}
            autoCapitalize="words"
            returnKeyType="done"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => hasName && add.run()}
            error={add.errors.expectedNames}
          />
          <Button
            kind="pill"
            label={t`Add`}
            disabled={!hasName}
            pending={add.pending}
            onPress={() => add.run()}
            style={styles.add}
          />
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start' },
  remove: { marginVertical: -4, marginRight: -12 },
});
