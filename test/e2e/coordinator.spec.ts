import { HOUR_MS, MINUTE_MS } from '@hemstund/contract';
import { isNull } from 'drizzle-orm';
import { emailLog } from '../../server/src/db/schema/mail';
import { charges } from '../../server/src/db/schema/money';
import { readyVisit } from '../support/meeting';
import { closeWithNote, listVisits } from '../support/visits';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, radio, tab } from './support/locators';
import { openAs } from './support/signIn';

test(
  'a coordinator marks a no-show 15 minutes after the start',
  { tag: '@acceptance-07' },
  async ({ clinic, page }) => {
    const patient = await clinic.patient();
    const visit = await clinic.book(patient, await clinic.specialist(), clinic.clock.in(HOUR_MS));
    await clinic.pass(HOUR_MS + 10 * MINUTE_MS);

    await openAs(page, await clinic.coordinator());
    await expect(button(page, /Alva Berg/)).toBeVisible();
    await expectAccessible(page);
    await button(page, /Alva Berg/).click();
    await expect(button(page, 'Mark as no-show')).toBeDisabled();
    await expectAccessible(page);

    await clinic.pass(5 * MINUTE_MS);
    await page.reload();
    await button(page, 'Mark as no-show').click();
    await button(page, 'Yes, mark it').click();

    await expect(page.getByText('Missed visit fee')).toBeVisible();
    await expect(page.getByText('350 SEK, paid by card')).toBeVisible();
    expect(await clinic.db.select().from(charges).where(isNull(charges.voidedAt))).toMatchObject([
      { visitId: visit.id, reason: 'no_show', amountSek: 350 },
    ]);
  },
);

test(
  "a coordinator's booking shows on the patient's Home, with instructions by mail",
  { tag: '@acceptance-11' },
  async ({ clinic, page, newPhone }) => {
    const patient = await clinic.patient({ personalNumber: '199008032386' });
    await clinic.slot(await clinic.specialist(), '2027-02-04T10:20+01:00');
    const patientsPhone = await newPhone();
    await openAs(patientsPhone, patient);
    await expect(patientsPhone.getByText('No upcoming visits')).toBeVisible();

    await openAs(page, await clinic.coordinator());
    await tab(page, 'Book').click();
    await page.getByLabel('Personal ID number').fill('900803 2386');
    await expectAccessible(page);
    await button(page, 'Find patient').click();
    await button(page, /^Dermatology/).click();
    await button(page, /Ingrid Holm/).click();
    await button(page, '10:20').click();
    await expectAccessible(page);
    await button(page, 'Book and send instructions').click();

    await expect(page.getByText('350 SEK, not yet paid')).toBeVisible();
    await expect(patientsPhone.getByText('Ingrid Holm')).toBeVisible();
    await expect
      .poll(() => clinic.db.select().from(emailLog))
      .toMatchObject([{ type: 'instructions', status: 'sent' }]);
    expect(clinic.standIns.mailbox.received(patient.email)).toMatchObject([
      { text: expect.stringContaining('10:20') },
    ]);
  },
);

test('booking the follow-up that a specialist asked for closes its task', async ({ clinic, page }) => {
  const { id, call, patient, specialist } = await readyVisit(clinic);
  await call();
  await clinic.slot(specialist, '2027-02-15T13:00+01:00');
  await page.setViewportSize({ width: 1280, height: 800 });
  await openAs(page, await clinic.coordinator());
  await radio(page, 'Tasks').click();
  await expect(page.getByText('No open tasks')).toBeVisible();

  await closeWithNote(specialist, { id }, { followUpRequested: true });
  await expect(page.getByText('Follow-up needed')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Book the follow-up').click();
  await button(page, '13:00').click();
  await button(page, 'Book and send instructions').click();

  await expect(page.getByText('No open tasks')).toBeVisible();
  expect(await listVisits(patient, 'upcoming')).toMatchObject([
    { kind: 'follow_up', status: 'scheduled', scheduledAt: '2027-02-15T12:00:00.000Z' },
  ]);
});
