import { eq } from 'drizzle-orm';
import { TEST_LOGINS } from '../../dev/testLogins';
import { sessions, users } from '../../server/src/db/schema/people';
import { answeredCall } from '../support/meeting';
import { listTasks } from '../support/visits';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, shown } from './support/locators';
import { openAs, signInAs } from './support/signIn';

const NOTE = 'Eczema on the <b>left</b> arm.\nSee again in two weeks.';

test('the note outlasts a lost connection, a reload and an expired session', async ({ clinic, page }) => {
  const { specialist, patient, byId } = await answeredCall(clinic);
  const { personalNumber } = TEST_LOGINS.specialist;
  await clinic.db.update(users).set({ personalNumber }).where(eq(users.id, specialist.id));
  const note = field(page, 'Note');
  await openAs(page, specialist);

  await button(page, /^Close visit/).click();
  await note.fill(NOTE);
  await page.getByRole('checkbox', { name: 'Follow-up needed' }).click();
  await page.route('**/visits/*/close', (route) => route.abort(), { times: 1 });
  await button(page, 'Save and close visit').click();
  await expect(shown(page, 'Check your connection and try again')).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(note).toHaveValue(NOTE);

  await clinic.db
    .update(sessions)
    .set({ expiresAt: clinic.clock.now() })
    .where(eq(sessions.userId, specialist.id));
  await signInAs(page, TEST_LOGINS.specialist);
  await button(page, /^Close visit/).click();
  await button(page, 'Save and close visit').click();

  await expect(shown(page, 'The visit is closed.')).toBeVisible();
  expect(await patient.call('GET /visits/:id/record', byId)).toMatchObject({ note: NOTE });
  const coordinator = await clinic.coordinator();
  expect(await listTasks(coordinator)).toMatchObject([{ kind: 'follow_up' }]);
});
