import { PHOTO_LONGEST_SIDE_PX, PHOTO_MAX_BYTES } from '@hemstund/contract';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import type { Context } from '../context';
import { messages, photos, threads } from '../db/schema/messages';
import type { UserRow } from '../db/schema/people';
import { assertAccess, authorizeRead } from '../healthData';
import { Refusal } from '../http/refusal';

/** A file of a few kilobytes can describe a picture that would fill the server's memory. */
const MAX_PIXELS = 52_000_000;

// Uploads reach only the decoders of photos, and never those of documents such as SVG.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map((format) => `VipsForeignLoad${format}Buffer`),
});

function refuseAsUnreadable(): never {
  throw new Refusal('photo_unreadable');
}

/** Decodes an upload and writes it anew as an upright JPEG, which leaves its place, time and camera behind. */
export async function cleanPhoto(base64: string): Promise<Buffer> {
  const file = Buffer.from(base64, 'base64');
  if (file.length === 0) refuseAsUnreadable();
  if (file.length > PHOTO_MAX_BYTES) throw new Refusal('photo_too_large');

  // Some phones write JPEGs that decode well but with a warning.
  const picture = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuseAsUnreadable);
  if (width * height > MAX_PIXELS) throw new Refusal('photo_too_large');

  return picture
    .resize(PHOTO_LONGEST_SIDE_PX, PHOTO_LONGEST_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseAsUnreadable);
}

export async function readPhoto(context: Context, reader: UserRow, id: string): Promise<Buffer> {
  const [photo] = await context.db
    .select({ id: photos.id, jpeg: photos.jpeg, patientId: threads.patientId })
    .from(photos)
    .innerJoin(messages, eq(messages.id, photos.messageId))
    .innerJoin(threads, eq(threads.id, messages.threadId))
    .where(eq(photos.id, id));
  assertAccess(reader, photo);
  await authorizeRead(context, reader, 'photo', [photo]);
  return photo.jpeg;
}
