import type { SendMailOptions } from 'nodemailer';
import type { AccountSettings } from '../../auth/settings.ts';
import { DONE, type Outcome } from '../outcome.ts';
import { asHtml, asText, type Letter } from '../wording/letter.ts';

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

export type Envelope = { to: string } & Pick<SendMailOptions, 'replyTo' | 'attachments' | 'list'>;

/** Each mail has a connection of its own, so a sign-in code never queues behind notices. */
export async function sendMail(
  { mail, providerTimeoutMs }: AccountSettings,
  { to, ...envelope }: Envelope,
  letter: Letter,
): Promise<Outcome> {
  if (!mail) return { result: 'refused', cause: 'SMTP_URL is not set' };
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: mail.smtpUrl,
    dnsTimeout: providerTimeoutMs,
    connectionTimeout: providerTimeoutMs,
    greetingTimeout: providerTimeoutMs,
    socketTimeout: 2 * providerTimeoutMs,
  });
  try {
    await transport.sendMail({
      ...envelope,
      from: mail.from,
      // As an object, the address is never parsed into several.
      to: { name: '', address: to },
      subject: letter.subject,
      text: asText(letter),
      html: asHtml(letter),
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
    return DONE;
  } catch (error) {
    // The error's own message may quote the address.
    const { code, command, responseCode = 0 } = error as SmtpError;
    const noSuchAddress = command === 'RCPT TO' && responseCode >= 500;
    return {
      result: noSuchAddress ? 'refused' : 'retry',
      cause: `SMTP: ${code} ${responseCode} at ${command}`,
    };
  }
}
