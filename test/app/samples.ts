import { MINUTE_MS } from '@hemstund/contract';

/** The server's time in these tests: a Monday, 09:00 in Stockholm. */
export const NOW = new Date('2027-02-01T08:00:00Z');
export const inMinutes = (minutes) => new Date(NOW.getTime() + minutes * MINUTE_MS).toISOString();

const user = (role, number, givenName, surname) => ({
  id: `00000000-0000-4000-8000-00000000000${number}`,
  role,
  personalNumber: `19009900000${number}`,
  givenName,
  surname,
  email: `${role}@example.com`,
  phone: null,
  agreementCode: null,
  language: 'en',
});

export const USERS = {
  patient: user('patient', 1, 'Alva', 'Berg'),
  specialist: user('specialist', 2, 'Ingrid', 'Holm'),
  coordinator: user('coordinator', 3, 'Nils', 'Dahl'),
};

/** The specialist as booking lists them. */
export const SPECIALIST = {
  id: USERS.specialist.id,
  name: 'Ingrid Holm',
  specialty: 'dermatology',
  yearsExperience: 14,
};

/** A paid visit three days ahead, unless told otherwise. */
export const sampleVisit = (changes = {}) => ({
  id: '00000000-0000-4000-8000-000000000100',
  kind: 'booked_by_patient',
  status: 'scheduled',
  specialty: 'dermatology',
  patient: { id: USERS.patient.id, name: 'Alva Berg' },
  specialist: { id: USERS.specialist.id, name: 'Ingrid Holm' },
  priceSek: 350,
  charge: { amountSek: 350, reason: 'visit', status: 'paid', partner: null },
  refund: null,
  cancelCause: null,
  createdAt: inMinutes(-60),
  scheduledAt: inMinutes(3 * 24 * 60),
  holdExpiresAt: null,
  readyAt: null,
  answeredAt: null,
  missedCallAt: null,
  ...changes,
});

export const RECORD = {
  personalNumber: USERS.patient.personalNumber,
  reason: 'An itchy rash.',
  note: null,
  followUpRequested: false,
};
export const UNDER_WAY = { status: 'in_call', readyAt: inMinutes(-3), answeredAt: inMinutes(-3) };

export const onePage = (...items) => ({ items, next: null });

/** The server's replies during a sign-in. */
export const EID = {
  started: {
    status: 'started',
    autoStartToken: 'token',
    launchUrl: 'https://eid.test/?autostarttoken=token',
    qrData: 'bankid.token.0.code',
    expiresAt: inMinutes(3),
  },
  pending: { status: 'pending', step: 'confirm' },
  complete: { status: 'complete', token: 'new-token', user: USERS.patient },
};
