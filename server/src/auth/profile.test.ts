import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';

const email = 'alva@example.com';

test('details are saved in their clean form, however they were typed', async ({ clinic }) => {
  const { code } = await clinic.agreement({ code: 'NORRSKEN27' });
  const patient = await clinic.patient({ email: null });

  for (const phone of [
    '070-174 06 05',
    '0701740605',
    '+46 70 174 06 05',
    '0046701740605',
    '+46 (0)70–174 06 05',
  ]) {
    const body = { email: ' Alva@Example.COM ', phone, agreementCode: ' norrsken-27 ' };
    await patient.call('PUT /me/profile', { body });
    expect(await patient.call('GET /me')).toMatchObject({
      email,
      phone: '+46701740605',
      agreementCode: code,
    });
  }

  const cleared = await patient.call('PUT /me/profile', { body: { email, phone: ' ', agreementCode: '' } });
  expect(cleared).toMatchObject({ phone: null, agreementCode: null });
});

test('a refusal names each wrong field, and saves nothing', async ({ clinic }) => {
  const patient = await clinic.patient({ email: null });
  const response = await patient.send('PUT /me/profile', { body: { email: 'alva@', phone: '070' } });
  expect((await response.json()).fields).toEqual({ email: 'email_invalid', phone: 'phone_invalid' });

  const withUnknownCode = { body: { email, agreementCode: 'UNKNOWN' } };
  expect(await patient.refusal('PUT /me/profile', withUnknownCode)).toBe('agreement_invalid');
  expect(await patient.call('GET /me')).toMatchObject({ email: null, agreementCode: null });
});

test('guessing codes through the profile is limited too', async ({ clinic }) => {
  const { code } = await clinic.agreement();
  const patient = await clinic.patient();
  const guess = (agreementCode) => patient.refusal('PUT /me/profile', { body: { email, agreementCode } });
  for (let count = 0; count < 10; count++) await guess(`WRONG${count}`);
  expect(await guess(code)).toBe('too_many_requests');
});

test('a saved code that has ended does not block other changes', async ({ clinic }) => {
  const { code: agreementCode } = await clinic.agreement({ revokedAt: clinic.clock.now() });
  const patient = await clinic.patient({ agreementCode });
  expect(await patient.call('PUT /me/profile', { body: { email, agreementCode } })).toMatchObject({ email });
});

test('people change their own details and language, and nothing else', async ({ clinic }) => {
  const [patient, other] = [await clinic.patient(), await clinic.patient()];
  const [before, otherBefore] = [await patient.call('GET /me'), await other.call('GET /me')];
  const extra = { id: other.id, role: 'coordinator', surname: 'Other', personalNumber: '190099999999' };

  await patient.call('PUT /me/profile', { body: { email, ...extra } });
  await patient.call('PUT /me/language', { body: { language: 'sv', ...extra } });

  expect(await patient.call('GET /me')).toEqual({ ...before, email, language: 'sv' });
  expect(await other.call('GET /me')).toEqual(otherBefore);
});
