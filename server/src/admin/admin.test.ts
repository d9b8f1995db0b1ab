import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, vi } from 'vitest';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { test } from '../../../test/support/clinicTest';
import { cancel, hold } from '../../../test/support/visits';
import { users } from '../db/schema/people';
import { adminCommand } from './command';

const { personalNumber } = TEST_LOGINS.specialist;
const KARIN = `--personal-number ${personalNumber.slice(2, 8)}-${personalNumber.slice(8)} --given-name Karin --surname Ekwall`;
const ADD_SPECIALIST = `specialist add ${KARIN} --specialty Ear-Nose-Throat --certificate S-42 --years 12`;

/** What the command prints, whether it succeeds or refuses. */
async function admin({ db, clock }, line) {
  let printed;
  const stderr = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
  async function run(work) {
    printed = await work(db, clock.now());
  }
  await adminCommand(run)
    .parseAsync(line.split(' '), { from: 'user' })
    .catch((error) => (printed = error.message));
  stderr.mockRestore();
  return printed;
}

test('an added specialist is on offer until deactivated, and can be added again', async ({ clinic }) => {
  const patient = await clinic.patient();
  const onOffer = () =>
    patient.call('GET /specialties/:specialty/specialists', { params: { specialty: 'ear_nose_throat' } });

  await admin(clinic, ADD_SPECIALIST);
  expect(await onOffer()).toMatchObject([{ name: 'Karin Ekwall', yearsExperience: 12 }]);
  expect(await admin(clinic, `specialist deactivate ${personalNumber}`)).toBe('Karin Ekwall is deactivated.');
  expect(await onOffer()).toEqual([]);
  await admin(clinic, ADD_SPECIALIST);
  expect(await onOffer()).toHaveLength(1);
});

test('deactivating signs them out at once, and tells of the visits they leave', async ({ clinic }) => {
  const specialist = await clinic.specialist({ personalNumber });
  await clinic.book(await clinic.patient(), specialist);
  const socket = await specialist.socket();

  expect(await admin(clinic, `coordinator deactivate ${personalNumber}`)).toContain('No coordinator');
  expect(await admin(clinic, `specialist deactivate ${personalNumber}`)).toContain('to cancel: 1.');

  await socket.next('session.ended');
  expect((await specialist.send('GET /me')).status).toBe(401);
});

test('a colleague who signed in too early can become staff', async ({ clinic }) => {
  const early = await clinic.patient({ personalNumber });
  expect(await admin(clinic, `coordinator add ${KARIN}`)).toContain('can now sign in as a coordinator');
  expect((await early.send('GET /me')).status).toBe(401);
});

test('a patient with visits keeps their one role', async ({ clinic }) => {
  const patient = await clinic.patient({ personalNumber });
  await clinic.book(patient, await clinic.specialist());

  expect(await admin(clinic, ADD_SPECIALIST)).toContain('already a patient');
  expect(await patient.call('GET /me')).toMatchObject({ role: 'patient', givenName: 'Alva' });
});

test('a wrong value is named, and nothing is written', async ({ clinic }) => {
  expect(await admin(clinic, `${ADD_SPECIALIST} --specialty skin`)).toContain('Choose one of: allergology');
  expect(await admin(clinic, `${ADD_SPECIALIST} --years 1,5`)).toContain('whole number');
  expect(await admin(clinic, `${ADD_SPECIALIST} --personal-number 123`)).toContain('valid personal number');
  expect(await admin(clinic, 'agreement add --partner Vera --code VERA2027 --ends-on 2027-01-31')).toContain(
    'passed',
  );
  expect(await admin(clinic, 'export --partner Vera --month 2027-02 --file never.csv')).toContain(
    'are: none',
  );
  expect(await clinic.db.$count(users)).toBe(0);
});

test('an agreement works from when it is added until it is revoked', async ({ clinic }) => {
  const patient = await clinic.patient();
  const typed = { body: { code: ' Vera 2027 ' } };

  await admin(clinic, 'agreement add --partner Vera --code vera-2027');
  expect(await admin(clinic, 'agreement add --partner Other --code VERA2027')).toContain('in use');
  expect(await patient.call('POST /agreements/check', typed)).toEqual({ partner: 'Vera' });

  await admin(clinic, 'agreement revoke Vera2027');
  expect(await patient.refusal('POST /agreements/check', typed)).toBe('agreement_invalid');
});

test("the export holds the Stockholm month's billed visits, and no formula", async ({
  clinic,
  onTestFinished,
}) => {
  const folder = await mkdtemp(join(tmpdir(), 'hemstund-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const { code } = await clinic.agreement({ partner: 'Vera' });
  const patient = await clinic.patient({ personalNumber, givenName: '=1+1;"Åsa"' });
  const specialist = await clinic.specialist();
  async function billed(start) {
    const slot = await clinic.slot(specialist, start);
    return hold(patient, slot, { agreementCode: code });
  }

  const inMarch = await billed('2027-03-01T00:00:00+01:00');
  await billed('2027-02-28T23:40:00+01:00');
  await billed('2027-04-01T00:00:00+02:00');
  await cancel(patient, await billed('2027-03-10T10:00:00+01:00'));
  await clinic.book(patient, specialist, '2027-03-11T10:00:00+01:00');

  const command = `export --partner vera --month 2027-03 --file ${folder}/march.csv`;
  expect(await admin(clinic, command)).toContain('Visits: 1. Total: 350 SEK.');
  expect(await admin(clinic, command)).toContain('already exists');
  expect((await readFile(`${folder}/march.csv`, 'utf8')).split('\n')).toEqual([
    '\uFEFF"visit";"start";"personal_number";"name";"agreement_code";"status";"amount_sek"',
    `"${inMarch.id}";2027-03-01 00:00:00;"19750325-9280";"'=1+1;""Åsa"" Berg";"${code}";"scheduled";350`,
    '',
  ]);
});

test("reads lists each staff read of the patient's data, and not their own", async ({ clinic }) => {
  const [patient, specialist] = [await clinic.patient({ personalNumber }), await clinic.specialist()];
  const visit = await clinic.book(patient, specialist);
  await patient.call('GET /visits/:id/record', { params: visit });
  expect(await admin(clinic, `reads ${personalNumber}`)).toBe('No staff have read it.');

  await specialist.call('GET /visits/:id/record', { params: visit });

  expect(await admin(clinic, `reads ${personalNumber}`)).toBe(
    `2027-02-01 09:00:00  Ingrid Holm (specialist) read visit ${visit.id}`,
  );
});
