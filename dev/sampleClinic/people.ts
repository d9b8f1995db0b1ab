import type { Specialty } from '@hemstund/contract';
import { onlyRow, type Queries } from '../../server/src/db/database';
import { agreements } from '../../server/src/db/schema/agreements';
import { specialists, users, type UserRow } from '../../server/src/db/schema/people';
import { TEST_LOGINS, type TestLogin } from '../testLogins';

export const SAMPLE_AGREEMENT = { partner: 'Norrsken Försäkring', code: 'NORRSKEN27' };

export const SAMPLE_CONTACT = {
  name: 'Hemstund Specialistvård AB',
  address: 'Exempelgatan 1, 111 22 Stockholm',
  phone: '08-465 004 00',
  email: 'kliniken@hemstund.example',
};

const SPECIALISTS: {
  login: TestLogin;
  specialty: Specialty;
  yearsExperience: number;
  hours: [number, number];
}[] = [
  { login: TEST_LOGINS.specialist, specialty: 'dermatology', yearsExperience: 18, hours: [9, 14] },
  { login: TEST_LOGINS.secondSpecialist, specialty: 'cardiology', yearsExperience: 27, hours: [8, 12] },
  { login: TEST_LOGINS.thirdSpecialist, specialty: 'gynaecology', yearsExperience: 24, hours: [13, 17] },
  { login: TEST_LOGINS.fourthSpecialist, specialty: 'orthopaedics', yearsExperience: 21, hours: [10, 15] },
  { login: TEST_LOGINS.fifthSpecialist, specialty: 'dermatology', yearsExperience: 11, hours: [16, 20] },
  { login: TEST_LOGINS.sixthSpecialist, specialty: 'psychiatry', yearsExperience: 14, hours: [15, 19] },
];

/** Adds those who are missing, and leaves the others' profiles as they have been edited. */
export async function addPeople(db: Queries, now: Date) {
  async function add(login: TestLogin, role: UserRow['role'], agreementCode?: string): Promise<string> {
    const { personalNumber, givenName, surname } = login;
    const email = `${givenName.toLowerCase()}@example.com`;
    const saved = await db
      .insert(users)
      .values({
        role,
        personalNumber,
        givenName,
        surname,
        email,
        agreementCode,
        language: 'en',
        createdAt: now,
      })
      .onConflictDoUpdate({ target: users.personalNumber, set: { personalNumber } })
      .returning();
    return onlyRow(saved).id;
  }

  await db.insert(agreements).values(SAMPLE_AGREEMENT).onConflictDoNothing();
  await add(TEST_LOGINS.coordinator, 'coordinator');
  await add(TEST_LOGINS.secondPatient, 'patient');
  await add(TEST_LOGINS.thirdPatient, 'patient', SAMPLE_AGREEMENT.code);
  const patientId = await add(TEST_LOGINS.patient, 'patient');

  const rota = [];
  for (const [index, { login, hours, ...details }] of SPECIALISTS.entries()) {
    const userId = await add(login, 'specialist');
    const certificateNumber = `SAMPLE-${index + 1}`;
    await db
      .insert(specialists)
      .values({ userId, certificateNumber, ...details })
      .onConflictDoNothing();
    rota.push({ specialistId: userId, hours });
  }
  return { patientId, specialistId: onlyRow(rota).specialistId, rota };
}
