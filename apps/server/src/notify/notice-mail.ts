import type { Context } from '../context.ts';
import { tripCalendar } from '../exports/trip-calendar.ts';
import { isMailed } from './audience.ts';
import { sendMail } from './channels/smtp.ts';
import { DONE, type Outcome } from './outcome.ts';
import type { Situation } from './situation.ts';
import { languageOf } from './wording/language.ts';
import { valuesOf } from './wording/notice.ts';

export async function mailNotice(context: Context, situation: Situation): Promise<Outcome> {
  const { type, group, recipient } = situation;
  if (!isMailed(type) || !recipient.email || !recipient.emailNotices) return DONE;

  const { say } = languageOf(recipient.locale);
  const values = valuesOf(situation);
  const profileUrl = `${context.origin()}/profile`;
  const attachments =
    type === 'confirmed'
      ? [
          {
            filename: 'trip.ics',
            contentType: 'text/calendar; charset=utf-8',
            content: tripCalendar(context, group),
          },
        ]
      : [];

  return sendMail(
    context.config.accounts,
    { to: recipient.email, attachments, list: { unsubscribe: profileUrl } },
    {
      locale: recipient.locale,
      subject: say(`${type}Subject`, values),
      heading: values.trip,
      paragraphs: [say(type, values), ...attachments.map(() => say('calendarAttached'))],
      action: { label: say('openTrip'), url: `${context.origin()}/trips/${group.id}` },
      footnote: say('whyThisMail'),
      footnoteLink: { label: say('turnOff'), url: profileUrl },
    },
  );
}
