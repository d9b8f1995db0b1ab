import { createTransport } from 'nodemailer';

const CONNECT_TIMEOUT_MS = 5_000;
const SILENCE_TIMEOUT_MS = 10_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Kept the same on a retry, so that a mailbox can drop the duplicate. */
  messageId: string;
  /** An iCalendar file, and the METHOD that it states. */
  calendar: { method: string; content: string };
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail. */
  send(mail: Mail): Promise<void>;
}

export interface SmtpSettings {
  /** smtp://user:password@host:587, or smtps:// for TLS from the first byte. */
  url: string;
  from: { name: string; address: string };
  /** Send nothing unless the connection is encrypted. */
  requireTls: boolean;
}

export function createSmtpMailer({ url, from, requireTls }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    requireTLS: requireTls,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: SILENCE_TIMEOUT_MS,
    socketTimeout: SILENCE_TIMEOUT_MS,
  });

  return {
    async send({ to, calendar, ...mail }) {
      // Given as a string, `to` would be read as a list of recipients.
      const recipient = { name: '', address: to };
      await transport.sendMail({
        ...mail,
        from,
        to: recipient,
        icalEvent: { ...calendar, filename: 'hemstund.ics' },
      });
    },
  };
}
