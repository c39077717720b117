import { useLingui } from '@lingui/react/macro';
import { LIMITS } from '@tripspan/core';
import FileUp from 'lucide-react-native/icons/file-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { fetchSubscription, pickTextFile } from '../../../platform/files';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Row, RowGroup } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { Stack } from '../../../ui/Stack';
import { TextField } from '../../../ui/TextField';
import type { PageProps } from '../quick-fill/page';
import { importFailure } from './import-failures';
import { ImportPreview } from './ImportPreview';
import { ReadingProgress } from './ReadingProgress';
import { useCalendarReading } from './useCalendarReading';

const FILE = { extension: 'ics', mimeType: 'text/calendar', maxBytes: LIMITS.calendarFileBytes };

export function ImportSheet(page: PageProps) {
  const { t } = useLingui();
  const { state, read, reset } = useCalendarReading(page.markable);
  const [link, setLink] = useState('');
  const [isFetching, setFetching] = useState(false);

  if (state.stage === 'read') {
    return <ImportPreview {...page} reading={state.reading} onRestart={reset} />;
  }

  const readFile = () => void read(pickTextFile(FILE).then((file) => file?.text ?? null));
  function readLink() {
    if (!fetchSubscription) return;
    setFetching(true);
    void read(fetchSubscription(link, FILE.maxBytes).finally(() => setFetching(false)));
  }

  return (
    <Sheet
      title={t`Import from my calendar`}
      subtitle={t`You’ll see what would be marked before anything is.`}
      onClose={page.onClose}
      footer={
        state.stage === 'reading' ? (
          <Button grow kind="secondary" label={t`Cancel`} onPress={reset} />
        ) : (
          <Button grow icon={FileUp} label={t`Choose an .ics file`} onPress={readFile} />
        )
      }
    >
      {state.stage === 'reading' ? (
        <ReadingProgress progress={state.progress} />
      ) : (
        <>
          {state.error === undefined ? (
            <Banner
              icon={ShieldCheck}
              text={t`Your calendar is read on this device. Only the days you mark leave it.`}
            />
          ) : (
            <Stack role="alert">
              <Banner kind="danger" text={t(importFailure(state.error))} />
            </Stack>
          )}
          {fetchSubscription && (
            <Stack gap="s">
              <TextField
                label={t`Subscription link`}
                hint={t`Your calendar’s secret or public address in iCal format`}
                value={link}
                onChangeText={setLink}
                onSubmitEditing={readLink}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
              />
              <Button
                kind="secondary"
                label={t`Read this link`}
                pending={isFetching}
                onPress={readLink}
              />
            </Stack>
          )}
          <RowGroup title={t`Where to find the file`}>
            <Row
              label={t`Google Calendar`}
              detail={t`Settings › Import & export › Export, then unpack the zip`}
            />
            <Row label={t`Apple Calendar`} detail={t`On a Mac: File › Export`} />
            <Row
              label={t`Outlook`}
              detail={t`Settings › Calendar › Shared calendars › Publish, then open the ICS link`}
            />
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
