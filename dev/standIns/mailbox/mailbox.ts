import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Clock } from '../../../server/src/clock';

export interface ReceivedMail {
  to: string;
  from: string;
  subject: string;
  text: string;
  html: string;
  messageId: string;
  /** The attached iCalendar file's text. */
  calendar: string | undefined;
  receivedAt: Date;
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;

/** An SMTP server on loopback that keeps what it gets, and passes nothing on. */
export async function startMailbox(clock: Clock) {
  const mails: ReceivedMail[] = [];
  const faults = { refuses: false };

  async function keep(source: Readable, to: string) {
    const mail = await simpleParser(source);
    mails.push({
      to,
      from: mail.from?.text ?? '',
      subject: mail.subject ?? '',
      text: mail.text ?? '',
      html: mail.html || '',
      messageId: mail.messageId ?? '',
      calendar: mail.attachments.find(({ filename }) => filename?.endsWith('.ics'))?.content.toString(),
      receivedAt: clock.now(),
    });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 1,
    onMailFrom(_sender, _session, done) {
      done(faults.refuses ? Object.assign(new Error('Try again later'), { responseCode: 451 }) : undefined);
    },
    onData(source, { envelope }, done) {
      keep(source, envelope.rcptTo.map(({ address }) => address).join(', ')).then(() => done(), done);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  // A sender that dies in mid-sentence is reported as an error, which would end the process.
  smtp.on('error', () => undefined);

  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    /** Oldest first: everything, or what was sent to one address. */
    received: (to?: string) => mails.filter((mail) => to === undefined || mail.to === to),
    setFaults: (changes: Partial<typeof faults>) => Object.assign(faults, changes),
    clear: () => mails.splice(0),
    close: () => new Promise<void>((resolve) => smtp.close(() => resolve())),
  };
}
