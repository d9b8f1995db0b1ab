import { DAY_MS } from '@hemstund/contract';
import { expect } from 'vitest';
import { test } from '../../../test/support/clinicTest';

const NUMBER = '199008032386';

async function search(clinic, personalNumber) {
  const coordinator = await clinic.coordinator();
  return (await coordinator.call('POST /patients/search', { body: { personalNumber } })).patient;
}

test('a patient is found by the number as people type it', async ({ clinic }) => {
  const { id } = await clinic.patient({ personalNumber: NUMBER });

  for (const typed of [NUMBER, '900803-2386', ' 900803 2386 ']) {
    expect(await search(clinic, typed)).toEqual({ id, name: 'Alva Berg', hasProfile: true, partner: null });
  }
});

test('neither a stranger nor a member of staff is found', async ({ clinic }) => {
  expect(await search(clinic, NUMBER)).toBeNull();
  await clinic.specialist({ personalNumber: NUMBER });
  expect(await search(clinic, NUMBER)).toBeNull();
});

test('the search tells of a missing profile', async ({ clinic }) => {
  await clinic.patient({ personalNumber: NUMBER, email: null });
  expect(await search(clinic, NUMBER)).toMatchObject({ hasProfile: false });
});

test('the search names the partner for as long as the agreement is in force', async ({ clinic }) => {
  const { code, partner } = await clinic.agreement({ endsOn: '2027-02-01' });
  await clinic.patient({ personalNumber: NUMBER, agreementCode: code });

  expect(await search(clinic, NUMBER)).toMatchObject({ partner });
  await clinic.pass(DAY_MS);
  expect(await search(clinic, NUMBER)).toMatchObject({ partner: null });
});

test('a mistyped number is refused by its field', async ({ clinic }) => {
  const coordinator = await clinic.coordinator();
  const reply = await coordinator.send('POST /patients/search', { body: { personalNumber: '900803-2387' } });
  expect(await reply.json()).toMatchObject({ fields: { personalNumber: 'personal_number_invalid' } });
});
