import { afterAll, afterEach, expect, test } from 'vitest';
import { startMailbox } from '../../../dev/standIns/mailbox/mailbox';
import { systemClock } from '../clock';
import { createSmtpMailer } from './mailer';

const mailbox = await startMailbox(systemClock);
const settings = {
  url: mailbox.url,
  from: { name: 'Hemstund', address: 'kliniken@hemstund.example' },
  requireTls: false,
};
const mail = {
  to: 'elin@example.com',
  subject: 'Ditt besök är bokat',
  text: 'Välkommen',
  html: '<p>Välkommen</p>',
  messageId: '<one@hemstund.example>',
  calendar: { method: 'REQUEST', content: 'BEGIN:VCALENDAR\r\nEND:VCALENDAR' },
};

afterEach(() => {
  mailbox.clear();
  mailbox.setFaults({ refuses: false });
});
afterAll(mailbox.close);

test('delivers the text, the HTML and the calendar file', async () => {
  await createSmtpMailer(settings).send(mail);
  expect(mailbox.received()).toMatchObject([{ ...mail, calendar: mail.calendar.content }]);
});

test('fails when the server refuses the mail', async () => {
  mailbox.setFaults({ refuses: true });
  await expect(createSmtpMailer(settings).send(mail)).rejects.toMatchObject({ responseCode: 451 });
  expect(mailbox.received()).toEqual([]);
});

test('sends nothing in the clear when TLS is required', async () => {
  await expect(createSmtpMailer({ ...settings, requireTls: true }).send(mail)).rejects.toThrow('STARTTLS');
  expect(mailbox.received()).toEqual([]);
});

test('a line break in the subject adds no header', async () => {
  await createSmtpMailer(settings).send({ ...mail, subject: 'Hej\r\nBcc: other@example.com' });
  expect(mailbox.received()).toMatchObject([{ to: mail.to, subject: 'Hej Bcc: other@example.com' }]);
});
