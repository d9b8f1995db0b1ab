import { REASON } from './clinic';

export const setDuty = (specialist, active, refundWaiting = false) =>
  specialist.call('PUT /drop-in/duty', { body: { active, refundWaiting } });

export async function specialistOnDuty(clinic, given = {}) {
  const specialist = await clinic.specialist(given);
  await setDuty(specialist, true);
  return specialist;
}

export const dropInRequest = (given = {}) => ({
  body: { specialty: 'dermatology', reason: REASON, ...given },
});

/** A new patient who has paid by card and waits in the queue, with their `visit`. */
export async function waitingPatient(clinic, { specialty = 'dermatology', ...given } = {}) {
  const patient = await clinic.patient(given);
  const hold = await patient.call('POST /drop-in/visits', dropInRequest({ specialty }));
  return { ...patient, visit: await clinic.pay(patient, hold) };
}

export const visitOf = (patient) => patient.call('GET /visits/:id', { params: patient.visit });

export const placeOf = async (patient) =>
  (await patient.call('GET /visits/:id/queue-place', { params: patient.visit })).place;

/** What the gateway has kept of each payment, in öre. */
export const keptOre = (clinic) => clinic.standIns.gateway.books().map((payment) => payment.keptOre);
