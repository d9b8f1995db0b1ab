import { MINUTE_MS } from '@hemstund/contract';
import { TEST_LOGINS } from '../../dev/testLogins';
import { visits } from '../../server/src/db/schema/visits';
import { REASON } from '../support/clinic';
import { reasonField, standing } from './support/booking';
import { expect, test } from './support/fixtures';
import { pressByKeyboard, typeByKeyboard } from './support/keyboard';
import { button, field, shown } from './support/locators';
import { expectDevicesReleased, expectLiveMedia, watchMedia } from './support/media';
import { signInAs } from './support/signIn';

const NOTE = 'Contact eczema. Hydrocortisone twice a day for a week.';

test('a new patient signs in, books, pays and meets the specialist, by keyboard alone', async ({
  clinic,
  page,
  newPhone,
}) => {
  const { about, ...specialist } = TEST_LOGINS.specialist;
  await clinic.slot(await clinic.specialist(specialist), clinic.clock.in(9 * MINUTE_MS));
  const laptop = await newPhone({ viewport: { width: 1280, height: 720 } });
  await Promise.all([watchMedia(page), watchMedia(laptop)]);
  await Promise.all([page.goto('/'), laptop.goto('/')]);

  const press = (name) => pressByKeyboard(button(page, name));
  async function pressInPopUp(opener, name) {
    const [popUp] = await Promise.all([page.context().waitForEvent('page'), press(opener)]);
    await pressByKeyboard(button(popUp, name));
  }

  await test.step('sign in and save a profile', async () => {
    await Promise.all([pressInPopUp('Sign in with e-ID', /^Hugo Wikander/), signInAs(laptop, specialist)]);
    await typeByKeyboard(field(page, 'E-mail'), 'hugo@example.com');
    await press('Save and continue');
  });

  await test.step('book and pay by card', async () => {
    for (const name of ['Book a visit', /^Dermatology/, /^Karin Ekwall/, '09:09']) await press(name);
    await typeByKeyboard(reasonField(page), REASON);
    await pressInPopUp('Confirm and pay 350 SEK', 'Pay 350 SEK');
    await expect(shown(page, 'Your visit is booked')).toBeVisible();
    await expect.poll(() => clinic.standIns.mailbox.received('hugo@example.com')).toHaveLength(1);
    await press('Done');
  });

  await test.step('get ready', async () => {
    await press('Go to meeting');
    await expect(shown(page, 'Choose a calm, well-lit place')).toBeVisible();
    await expect(shown(laptop, REASON)).toBeVisible();
    await expect(shown(laptop, 'Not here yet')).toBeVisible();
    await press("I'm ready");
    await expect(shown(page, 'Waiting for your specialist to call')).toBeVisible();
    await expect(shown(laptop, 'Here now')).toBeVisible();
  });

  await test.step('meet', async () => {
    await button(laptop, 'Call patient, Hugo Wikander').click();
    await expectLiveMedia(page, laptop);
    await expect(shown(page, 'Encrypted')).toBeVisible();
    await press('Hang up');
    await Promise.all([expectDevicesReleased(page), expectDevicesReleased(laptop)]);
  });

  await test.step('close the visit and read the note', async () => {
    await button(laptop, 'Close visit').click();
    await field(laptop, 'Note').fill(NOTE);
    await button(laptop, 'Save and close visit').click();
    await expect(shown(page, 'Thank you for your visit')).toBeVisible();
    await press('See the visit');
    await expect(shown(page, NOTE)).toBeVisible();
  });

  expect(await standing(clinic)).toEqual({ visits: ['completed'], slots: ['booked'], keptSek: 350 });
  expect(await clinic.db.select().from(visits)).toMatchObject([{ note: NOTE, followUpRequested: false }]);
});
