import { REASON } from './clinic';
import { reread } from './visits';

export const startDuty = (specialist) => specialist.call('PUT /drop-in/duty', { body: { active: true } });

export const endDuty = (specialist, { refundWaiting = false } = {}) =>
  specialist.call('PUT /drop-in/duty', { body: { active: false, refundWaiting } });

export async function specialistOnDuty(clinic, given = {}) {
  const specialist = await clinic.specialist(given);
  await startDuty(specialist);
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

export const visitOf = (patient) => reread(patient, patient.visit);

export const placeOf = async (patient) =>
  (await patient.call('GET /visits/:id/queue-place', { params: patient.visit })).place;
