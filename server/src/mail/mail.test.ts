import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { REASON } from '../../../test/support/clinic';
import { test } from '../../../test/support/clinicTest';
import { bookFor, cancel } from '../../../test/support/visits';
import { emailLog, pendingEmails } from '../db/schema/mail';
import { sendMail } from './send';

const BOOKED = 'Your video visit is booked';
const REMINDER = 'A reminder of your video visit';
const CANCELLED = 'Your video visit is cancelled';

async function book(clinic, start, given?) {
  const patient = await clinic.patient(given);
  const visit = await clinic.book(patient, await clinic.specialist(), start);
  const mails = () => clinic.standIns.mailbox.received(patient.email);
  return {
    visit,
    mails,
    subjects: () => mails().map(({ subject }) => subject),
    cancel: () => cancel(patient, visit, { acceptLateFee: true }),
  };
}

const logged = async (clinic) =>
  (await clinic.db.select().from(emailLog).orderBy(emailLog.sentAt)).map(
    ({ type, status }) => `${type} ${status}`,
  );

test('the confirmation states the time, the price and the deadline, across the change to summer time', async ({
  clinic,
}) => {
  const { visit, mails } = await book(clinic, '2027-03-28T10:00:00+02:00');
  await clinic.settle();

  const [mail] = mails();
  for (const body of [mail.text, mail.html]) {
    expect(body).toContain('starts on Sunday 28 March 2027 at 10:00');
    expect(body).toContain('free of charge before Saturday 27 March 2027 at 09:00');
    expect(body).toContain('You have paid 350 SEK');
    expect(body).toContain(`${clinic.url}/app/visit/${visit.id}`);
  }
  expect(mail.calendar).toContain('DTSTART:20270328T080000Z');
  expect(await logged(clinic)).toEqual(['confirmation sent']);
});

test('no mail or calendar file tells the reason, the specialty or the specialist', async ({ clinic }) => {
  const { mails, subjects, cancel } = await book(clinic, clinic.clock.in(2 * DAY_MS));
  await clinic.settle();
  await clinic.pass(DAY_MS);
  await cancel();
  await clinic.settle();

  expect(subjects()).toEqual([BOOKED, REMINDER, CANCELLED]);
  expect(JSON.stringify(mails())).not.toMatch(/rash|dermatolog|Ingrid|\bHolm/i);
  expect(mails()[2].text).toContain('the fee of 350 SEK still applies');
});

test("mail is in the patient's language, and their name stays text", async ({ clinic }) => {
  const { mails } = await book(clinic, '2027-02-04T13:20:00+01:00', { language: 'sv', givenName: 'Åsa <b>' });
  await clinic.settle();

  const [mail] = mails();
  expect(mail.subject).toBe('Ditt videobesök är bokat');
  expect(mail.text).toContain('Ditt besök börjar torsdag 4 februari 2027 kl. 13:20');
  expect(mail.html).toContain('Hej Åsa &lt;b&gt;!');
});

test('the reminder goes out 24 hours before the start, once', async ({ clinic }) => {
  const { subjects } = await book(clinic, clinic.clock.in(25 * HOUR_MS));
  await clinic.pass(HOUR_MS - 1);
  expect(subjects()).toEqual([BOOKED]);
  await clinic.pass(1);
  expect(subjects()).toEqual([BOOKED, REMINDER]);
  await clinic.pass(HOUR_MS);
  expect(subjects()).toEqual([BOOKED, REMINDER]);
});

test('a visit booked under 24 hours ahead gets only the confirmation', async ({ clinic }) => {
  const { mails, subjects } = await book(clinic, clinic.clock.in(DAY_MS - 1));
  await clinic.pass(HOUR_MS);
  expect(subjects()).toEqual([BOOKED]);
  expect(mails()[0].text).toContain('The time for free cancellation has passed');
});

test('a cancellation removes the calendar event and stops the reminder', async ({ clinic }) => {
  const { visit, mails, subjects, cancel } = await book(clinic, clinic.clock.in(2 * DAY_MS));
  await clinic.settle();
  await cancel();
  await clinic.pass(DAY_MS);

  expect(subjects()).toEqual([BOOKED, CANCELLED]);
  const [added, removed] = mails().map(({ calendar }) => calendar.split(/\r?\n/));
  expect(added).toEqual(expect.arrayContaining([`UID:${visit.id}`, 'METHOD:REQUEST', 'SEQUENCE:0']));
  expect(removed).toEqual(
    expect.arrayContaining([`UID:${visit.id}`, 'METHOD:CANCEL', 'SEQUENCE:1', 'STATUS:CANCELLED']),
  );
  expect(mails()[1].text).toContain('It costs you nothing');
});

test('staff bookings get instructions, and say who pays', async ({ clinic }) => {
  const { code } = await clinic.agreement();
  const coordinator = await clinic.coordinator();
  for (const [agreementCode, payer] of [
    [null, 'you pay by card in the app'],
    [code, 'Your insurer or company is billed'],
  ]) {
    const patient = await clinic.patient({ agreementCode });
    const slot = await clinic.slot(await clinic.specialist());
    await bookFor(coordinator, patient, slot, { kind: 'follow_up', reason: REASON });
    await clinic.settle();

    const [mail] = clinic.standIns.mailbox.received(patient.email);
    expect(mail).toMatchObject({
      subject: 'We have booked a video visit for you',
      text: expect.stringContaining(payer),
    });
  }
});

test('a failed send is logged and retried with growing waits', async ({ clinic }) => {
  clinic.standIns.mailbox.setFaults({ refuses: true });
  const { subjects } = await book(clinic, clinic.clock.in(3 * DAY_MS));
  await clinic.settle();
  await clinic.pass(MINUTE_MS);
  clinic.standIns.mailbox.setFaults({ refuses: false });
  await clinic.pass(2 * MINUTE_MS - 1);
  expect(subjects()).toEqual([]);

  await clinic.pass(1);
  expect(subjects()).toEqual([BOOKED]);
  expect(await logged(clinic)).toEqual(['confirmation failed', 'confirmation failed', 'confirmation sent']);
});

test('two servers that pick up the same mail send it once', async ({ clinic }) => {
  const { subjects } = await book(clinic, clinic.clock.in(HOUR_MS));
  const [{ id }] = await clinic.db.select().from(pendingEmails);

  await Promise.all([clinic.server, await clinic.addServer()].map(({ context }) => sendMail(context, id)));

  expect(subjects()).toEqual([BOOKED]);
});
