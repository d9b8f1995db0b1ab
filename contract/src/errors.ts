/** Every refusal the server can give: its HTTP status, and a line for whoever reads the raw reply. */
export const ERRORS = {
  invalid_input: [400, 'The request is not valid.'],
  too_large: [413, 'The request is larger than the limit.'],
  too_many_requests: [429, 'Too many tries. Wait and try again.'],
  not_found: [404, 'There is no such thing, or it is not yours to see.'],
  forbidden: [403, 'Your role may not do this.'],
  server_fault: [500, 'The server failed.'],
  not_ready: [503, 'The server cannot take requests right now.'],

  not_signed_in: [401, 'Sign in first.'],
  session_expired: [401, 'The session ended after 30 minutes of inactivity.'],
  profile_missing: [409, 'The patient has not saved a profile.'],

  slot_taken: [409, 'The slot is no longer free.'],
  visit_overlaps: [409, 'The patient has another visit at that time.'],
  agreement_invalid: [422, 'The agreement code is unknown, ended or revoked.'],
  hold_expired: [409, 'The time to pay has run out.'],
  nothing_to_pay: [409, 'The visit has no unpaid charge.'],
  payment_unavailable: [502, 'The payment provider does not answer.'],

  visit_changed: [409, 'The visit is no longer in a state that allows this.'],
  late_fee_applies: [409, 'Cancelling now keeps the fee. Send acceptLateFee to go on.'],
  too_early_to_join: [409, 'The visit opens 10 minutes before its start.'],
  not_a_no_show: [409, 'The patient has joined, or 15 minutes have not passed.'],
  specialist_busy: [409, 'Close the visit that is under way first.'],

  drop_in_closed: [409, 'Nobody is on drop-in duty for that specialty.'],
  already_queued: [409, 'The patient already has a drop-in visit.'],
  queue_empty: [409, 'Nobody is waiting.'],
  not_on_duty: [409, 'Turn drop-in duty on first.'],
  patients_waiting: [409, 'Ending duty refunds those who wait. Send refundWaiting to go on.'],

  slot_overlaps: [409, 'The time overlaps slots that already exist.'],
  slot_in_past: [422, 'The time has already passed.'],
  slot_in_use: [409, 'A held or booked slot cannot be removed.'],

  photo_unreadable: [422, 'The file is not a picture that can be read.'],
  photo_too_large: [413, 'The photo is larger than the limit.'],
} as const;

export type ErrorCode = keyof typeof ERRORS;

/** What can be wrong with something a person typed. The schemas use these as their messages. */
export const FIELD_PROBLEMS = [
  'required',
  'too_long',
  'reason_too_short',
  'email_invalid',
  'phone_invalid',
  'personal_number_invalid',
  'time_invalid',
  'range_too_short',
] as const;
export type FieldProblem = (typeof FIELD_PROBLEMS)[number];
