import { useLingui } from '@lingui/react/macro';
import type { Group, Span } from '@tripspan/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import { Linking } from 'react-native';
import { saveFile } from '../../platform/share';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { fileNameFor, share } from '../../trip/sharing';
import { Row, RowGroup } from '../../ui/Row';
import { BlockElsewhere } from './BlockElsewhere';
import { googleCalendarLink } from './google-calendar';

export function AfterConfirming({ group, span }: { group: Group; span: Span }) {
  const { t } = useLingui();
  const client = useClient();
  const { name } = group;
  const dates = useDateFormat().spanWithWeekdays(span);
  const download = useAction(async () => {
    const text = await client.groups.tripCalendar(group.id);
    await saveFile({ name: fileNameFor(group, 'ics'), mimeType: 'text/calendar', text });
  });
  const google = useAction(() => Linking.openURL(googleCalendarLink(name, span)));
  const sharing = useAction(() => share(t`“${name}” is on: ${dates}`));
  return (
    <>
      <RowGroup>
        <Row
          icon={CalendarPlus}
          label={t`Add to calendar`}
          detail={t`An .ics file for Apple, Outlook and others`}
          onPress={() => download.run()}
        />
        <Row
          role="link"
          icon={ExternalLink}
          label={t`Add to Google Calendar`}
          onPress={() => google.run()}
        />
        <Row icon={Share} label={t`Share the dates`} onPress={() => sharing.run()} />
      </RowGroup>
      <BlockElsewhere groupId={group.id} span={span} />
    </>
  );
}
