import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';
import { LANGUAGES, ROLES } from '../vocabulary';
import { id } from './common';
import { optionalAgreementCode, problem } from './fields';
import type { RouteTable } from './routeSpec';

export const user = z.object({
  id,
  role: z.enum(ROLES),
  personalNumber: z.string(),
  givenName: z.string(),
  surname: z.string(),
  /** Null until the profile is first saved. */
  email: z.string().nullable(),
  phone: z.string().nullable(),
  agreementCode: z.string().nullable(),
  language: z.enum(LANGUAGES),
});
export type User = z.input<typeof user>;

const email = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, problem('required'))
  .max(254, problem('too_long'))
  .pipe(z.email(problem('email_invalid')));

const readPhone = (text: string) => parsePhoneNumberFromString(text, 'SE');

const phone = z
  .string()
  .trim()
  .max(40, { ...problem('too_long'), abort: true })
  .refine((text) => !text || readPhone(text)?.isValid(), problem('phone_invalid'))
  .nullish()
  .transform((text) => readPhone(text ?? '')?.number ?? null);

export const profileForm = z.object({ email, phone, agreementCode: optionalAgreementCode });

export const profileRoutes = {
  'GET /me': { summary: 'The signed-in person', access: ROLES, reply: user },
  'PUT /me/profile': { summary: 'Save contact details', access: ROLES, body: profileForm, reply: user },
  'PUT /me/language': {
    summary: 'Choose the language of mail',
    access: ROLES,
    body: z.object({ language: z.enum(LANGUAGES) }),
    reply: user,
  },
} as const satisfies RouteTable;
