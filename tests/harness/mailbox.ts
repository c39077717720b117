import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const PATIENCE_MS = 30_000;

export interface Mail extends Pick<ParsedMail, 'attachments' | 'headers' | 'replyTo'> {
  /** The envelope's recipients. */
  recipients: string[];
  subject: string;
  text: string;
  html: string;
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** A real SMTP server on loopback that keeps what it is sent. `url` is the server's `SMTP_URL`. */
export async function startMailbox() {
  const mails: Mail[] = [];
  const read = new Set<Mail>();
  const refusals = new Map<string, number>();

  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({ address }, _session, done) {
      const responseCode = refusals.get(address);
      done(
        responseCode ? Object.assign(new Error(`No mail for ${address}`), { responseCode }) : null,
      );
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(
        ({ subject = '', text = '', html, attachments, headers, replyTo }) => {
          const recipients = envelope.rcptTo.map(({ address }) => address);
          mails.push({
            recipients,
            subject,
            text,
            html: html || '',
            attachments,
            headers,
            replyTo,
          });
          done();
        },
        done,
      );
    },
  });
  // A server that a test kills drops its connections.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const sentTo = (email: string) =>
    mails.filter(({ recipients }) => recipients.includes(email.trim().toLowerCase()));

  /** The oldest matching mail to this address that no earlier call has returned. */
  async function waitFor(
    email: string,
    matches: (mail: Mail) => boolean = () => true,
  ): Promise<Mail> {
    for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await sleep(20)) {
      const mail = sentTo(email).find((candidate) => !read.has(candidate) && matches(candidate));
      if (!mail) continue;
      read.add(mail);
      return mail;
    }
    throw new Error(`No such mail reached ${email}`);
  }

  /** The newest sign-in code for this address, waiting for one that has not been read yet. */
  async function codeFor(email: string): Promise<string> {
    const codeIn = ({ subject }: Mail) => /\b\d{6}\b/.exec(subject)?.[0];
    await waitFor(email, (mail) => codeIn(mail) !== undefined);
    const withCodes = sentTo(email).filter(codeIn);
    for (const mail of withCodes) read.add(mail);
    return codeIn(withCodes.at(-1)!)!;
  }

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mails,
    sentTo,
    waitFor,
    codeFor,
    /** Answers this address with an SMTP error code, or with 0 takes its mail again. */
    refuse: (email: string, responseCode: number) => void refusals.set(email, responseCode),
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
