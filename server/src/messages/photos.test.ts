import { PHOTO_MAX_BYTES } from '@hemstund/contract';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';
import { threadRequest, picture, startThread } from '../../../test/support/threads';
import { photos, threads } from '../db/schema/messages';
import { healthDataReads } from '../db/schema/people';
import { cleanPhoto } from './photos';

const base64 = (bytes) => Buffer.from(bytes).toString('base64');
const upload = async (image) => base64(await image.toBuffer());
const cleaned = async (image) => sharp(await cleanPhoto(await upload(image)));
const photoAt = (url) => ({ params: { id: url.replace('/photos/', '') } });
const jpegOfSize = async (bytes) => base64(Buffer.concat([await picture().jpeg().toBuffer()], bytes));

test.for(['jpeg', 'png', 'webp', 'gif', 'avif'])('a %s file becomes a JPEG', async (format) => {
  const photo = await cleaned(picture().toFormat(format));
  expect(await photo.metadata()).toMatchObject({ format: 'jpeg', width: 60, height: 40 });
});

test("a phone's photo is turned upright, scaled down, and loses its place and camera", async () => {
  const exif = { IFD0: { Make: 'Telefon' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '59/1 20/1 0/1' } };
  const photo = await cleaned(
    picture(4000, 3000).withMetadata({ orientation: 6 }).withExifMerge(exif).jpeg(),
  );

  const metadata = await photo.metadata();
  expect([metadata.width, metadata.height]).toEqual([1500, 2000]);
  expect([metadata.exif, metadata.orientation]).toEqual([undefined, undefined]);
});

test('what is transparent turns white, so that dark text on it stays readable', async () => {
  const photo = await cleaned(picture(8, 8, 'transparent').png());
  expect(new Set(await photo.raw().toBuffer())).toEqual(new Set([255]));
});

test('photos are served in order to the patient and to coordinators, and to nobody else', async ({
  clinic,
}) => {
  const [patient, coordinator] = [await clinic.patient(), await clinic.coordinator()];
  const widths = [30, 10, 20];
  const uploads = await Promise.all(widths.map((width) => upload(picture(width).png())));
  const request = threadRequest({ body: '', photos: uploads });
  await patient.call('POST /threads', request);
  const { attachmentUrls } = await patient.call('POST /threads', request);
  expect(await clinic.db.$count(photos)).toBe(3);

  for (const [index, width] of widths.entries()) {
    const response = await patient.send('GET /photos/:id', photoAt(attachmentUrls[index]));
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'no-store',
    });
    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ width });
  }

  const first = photoAt(attachmentUrls[0]);
  expect((await coordinator.send('GET /photos/:id', first)).status).toBe(200);
  expect(await (await clinic.patient()).refusal('GET /photos/:id', first)).toBe('not_found');
  expect(await (await clinic.specialist()).refusal('GET /photos/:id', first)).toBe('forbidden');
  expect(await clinic.nobody.refusal('GET /photos/:id', first)).toBe('not_signed_in');
  expect(await clinic.db.select().from(healthDataReads)).toMatchObject([
    { readerId: coordinator.id, kind: 'photo' },
  ]);
});

test('three photos of the largest size fit in one message', async ({ clinic }) => {
  const largest = await jpegOfSize(PHOTO_MAX_BYTES);
  const message = await startThread(await clinic.patient(), {
    body: '🤒'.repeat(2000),
    photos: [largest, largest, largest],
  });
  expect(message.attachmentUrls).toHaveLength(3);
});

test('a file that is no photo, or too large, is refused with the whole message', async ({ clinic }) => {
  const patient = await clinic.patient();
  const good = await upload(picture(600, 400).jpeg());
  const refusalOf = (...files) =>
    patient.refusal('POST /threads', threadRequest({ photos: [good, ...files] }));

  expect({
    empty: await refusalOf(''),
    text: await refusalOf(base64('%PDF-1.7 and so on')),
    drawing: await refusalOf(base64('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')),
    cutShort: await refusalOf(good.slice(0, good.length / 2)),
    heavy: await refusalOf(await jpegOfSize(PHOTO_MAX_BYTES + 1)),
    vast: await refusalOf(await upload(picture(8000, 7000).png({ compressionLevel: 1 }))),
    fourth: await refusalOf(good, good, good),
  }).toEqual({
    empty: 'photo_unreadable',
    text: 'photo_unreadable',
    drawing: 'photo_unreadable',
    cutShort: 'photo_unreadable',
    heavy: 'photo_too_large',
    vast: 'photo_too_large',
    fourth: 'invalid_input',
  });
  expect([await clinic.db.$count(threads), await clinic.db.$count(photos)]).toEqual([0, 0]);
});
