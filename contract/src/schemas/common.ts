import { z } from 'zod';
import { SPECIALTIES } from '../vocabulary';

export const id = z.uuid().toLowerCase();
export const byId = z.object({ id });

/** ISO text on the wire, and a Date inside the server. */
export const instant = z.codec(z.iso.datetime(), z.date(), {
  decode: (text) => new Date(text),
  encode: (date) => date.toISOString(),
});

export const clinicDay = z.iso.date().startsWith('20', 'The year must be between 2000 and 2099.');
export const specialty = z.enum(SPECIALTIES);
export const person = z.object({ id, name: z.string() });

/** Where e-ID or the payment page sends the person back. The server accepts only the app's own addresses. */
export const returnUrl = z.url().max(400);

/** Lists that grow are paged: send a page's `next` as `cursor` to get the one after it. */
export const pageQuery = z.object({ cursor: z.string().max(100).optional() });
export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
