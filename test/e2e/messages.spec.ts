import { PAGE_SIZE } from '@hemstund/contract';
import { messages, photos } from '../../server/src/db/schema/messages';
import { picture, startThread, SUBJECT, write } from '../support/threads';
import { controlApi } from './support/apiNetwork';
import { expect, expectAccessible, test } from './support/fixtures';
import { button, field, radio, tab } from './support/locators';
import { openAs } from './support/signIn';

const photoFile = async (image, format) => ({
  name: `photo.${format}`,
  mimeType: `image/${format}`,
  buffer: await image.toFormat(format).toBuffer(),
});

async function attach(page, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photos').click()]);
  await chooser.setFiles(files);
}

async function send(page, text) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
  await expect(field(page, 'Message')).toHaveValue('');
}

test(
  'a message written offline is pending, survives a restart, and is delivered and answered',
  { tag: '@acceptance-09' },
  async ({ clinic, page, newPhone }) => {
    const api = await controlApi(page);
    await openAs(page, await clinic.patient(), '/app/messages');
    await expect(page.getByText('No messages yet')).toBeVisible();
    await expect(page.getByText('Staff reply during clinic hours.')).toBeVisible();
    await api.cut();

    await button(page, 'New message').click();
    await field(page, 'Subject').fill(SUBJECT);
    await attach(page, [
      await photoFile(picture(2400, 300), 'png'),
      { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('Not a picture') },
      await photoFile(picture(), 'webp'),
    ]);
    await expect(page.getByText("That file isn't a picture we can read.")).toBeVisible();
    await expectAccessible(page);
    await send(page, 'It itches at night.');
    await send(page, 'It began on Friday.');
    await expect(page.getByText("Pending until you're back online")).toHaveCount(2);

    await page.goto('/app/messages');
    await button(page, /Rash on my arm.*Pending/).click();
    await expect(page.getByText("Pending until you're back online")).toHaveCount(2);
    await expect(button(page, /Open photo/)).toHaveCount(2);
    await expect(page.getByText('In an emergency, call 112').last()).toBeInViewport({ ratio: 1 });
    expect(await clinic.db.$count(messages)).toBe(0);

    await api.mend();
    await expect(page.getByText(/^You · 09:/)).toHaveCount(2);
    expect(await clinic.db.select().from(messages).orderBy(messages.sentAt)).toMatchObject([
      { body: 'It itches at night.' },
      { body: 'It began on Friday.' },
    ]);
    expect(await clinic.db.$count(photos)).toBe(2);
    await button(page, 'Back').click();

    const desk = await newPhone();
    await openAs(desk, await clinic.coordinator());
    await radio(desk, 'Inbox 2').click();
    await button(desk, /Alva Berg.*Rash on my arm.*2 unread/).click();
    await button(desk, 'Open photo 1').click();
    await expect(desk.getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 2000);
    await button(desk, 'Close').click();
    await send(desk, 'A dermatologist should see this.');

    await expect(tab(page, 'Messages, 1 unread')).toBeVisible();
    await expectAccessible(page);
    await button(page, /Rash on my arm.*1 unread/).click();
    await send(desk, 'Shall I book a time?');
    await expect(page.getByText('Shall I book a time?')).toBeInViewport();
    await expectAccessible(page);
    await button(page, 'Back').click();
    await expect(page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  },
);

test('a long thread opens at its end, reaches back to its start, and keeps a half-written reply', async ({
  clinic,
  page,
}) => {
  const patient = await clinic.patient();
  const { threadId } = await startThread(patient, { body: 'The very first' });
  for (let number = 1; number <= PAGE_SIZE + 10; number++)
    await write(patient, threadId, `Update ${number}.`);

  await openAs(page, patient, `/app/thread/${threadId}`);
  await expect(page.getByText('Update 40.')).toBeInViewport();
  await page.getByText('Update 40.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('The very first')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await send(page, 'Back at the end');
  await expect(page.getByText('Back at the end')).toBeInViewport();

  await field(page, 'Message').fill('Half a thou');
  await button(page, 'Back').click();
  await tab(page, 'Messages').click();
  await button(page, new RegExp(SUBJECT)).click();
  await expect(field(page, 'Message')).toHaveValue('Half a thou');
});
