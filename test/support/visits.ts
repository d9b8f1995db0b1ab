import { REASON, type Clinic } from './clinic';

export const PRICE_ORE = 35_000;
const RETURN_URL = 'hemstund://app/paid';

export const bookingRequest = (slot, more = {}) => ({ body: { slotId: slot.id, reason: REASON, ...more } });
export const checkoutRequest = (visit) => ({ params: visit, body: { returnUrl: RETURN_URL } });

export const hold = (patient, slot, more = {}) => patient.call('POST /visits', bookingRequest(slot, more));
export const reread = (person, visit) => person.call('GET /visits/:id', { params: visit });
export const cancel = (person, visit, body = {}) =>
  person.call('POST /visits/:id/cancel', { params: visit, body });

export const checkPayment = (patient, visit) =>
  patient.call('POST /visits/:id/payment-check', { params: visit });

export const listVisits = async (patient, when) =>
  (await patient.call('GET /visits', { query: { when } })).items;

export const listTasks = async (coordinator) => (await coordinator.call('GET /tasks')).items;

/** The patient says "I'm ready", and the specialist calls. */
export async function startCall(patient, specialist, visit) {
  await patient.call('POST /visits/:id/ready', { params: visit });
  await specialist.call('POST /visits/:id/call', { params: visit });
}

export function closeWithNote(specialist, visit, { followUpRequested = false } = {}) {
  const body = { note: 'Eczema.', followUpRequested };
  return specialist.call('POST /visits/:id/close', { params: visit, body });
}

export function bookFor(coordinator, patient, slot, more = {}) {
  const body = { slotId: slot.id, kind: 'booked_by_staff', ...more };
  return coordinator.call('POST /patients/:id/visits', { params: patient, body });
}

/** The address of the visit's payment page. */
export async function openPage(patient, visit): Promise<string> {
  return (await patient.call('POST /visits/:id/checkout', checkoutRequest(visit))).pageUrl;
}

/** A patient, a specialist, a coordinator and one free slot, three days ahead unless told otherwise. */
export async function scene(clinic: Clinic, start?) {
  const specialist = await clinic.specialist();
  return {
    specialist,
    patient: await clinic.patient(),
    coordinator: await clinic.coordinator(),
    slot: await clinic.slot(specialist, start),
    gateway: clinic.standIns.gateway,
  };
}

/** What the gateway has taken and not paid back, for each checkout. */
export const keptOre = (clinic: Clinic) => clinic.standIns.gateway.books().map((each) => each.keptOre);

export const mailSubjects = (clinic: Clinic) =>
  clinic.standIns.mailbox.received().map((mail) => mail.subject);
