import type { EidPerson } from '../server/src/auth/eid';

export interface TestLogin extends EidPerson {
  /** Shown beside the name on the stand-ins' pages. */
  about: string;
}

function login(personalNumber: string, givenName: string, surname: string, about: string): TestLogin {
  return { personalNumber, givenName, surname, about };
}

/** The numbers come from the Swedish Tax Agency's test series, and belong to nobody. */
export const TEST_LOGINS = {
  patient: login('199008032386', 'Elin', 'Sandberg', 'Patient with a visit to join now'),
  specialist: login('197503259280', 'Karin', 'Ekwall', 'Specialist in dermatology, who meets Elin'),
  coordinator: login('198603249999', 'Oskar', 'Nyström', 'Coordinator'),
  newPatient: login('200208232397', 'Hugo', 'Wikander', 'Patient who has never signed in'),
  secondPatient: login('195405283077', 'Bengt', 'Åkerlund', 'Patient'),
  thirdPatient: login('195001182046', 'Gunvor', 'Hedlund', 'Patient with a saved agreement code'),
  secondSpecialist: login('196201082697', 'Reza', 'Farahani', 'Specialist in cardiology'),
  thirdSpecialist: login('196604072766', 'Maarit', 'Koskinen', 'Specialist in gynaecology'),
  fourthSpecialist: login('197001239297', 'Henrik', 'Öberg', 'Specialist in orthopaedics'),
  fifthSpecialist: login('198211289288', 'Selma', 'Hadžić', 'Specialist in dermatology'),
  sixthSpecialist: login('197901249297', 'Mattias', 'Lindqvist', 'Specialist in psychiatry'),
};
