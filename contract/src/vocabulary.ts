export const ROLES = ['patient', 'coordinator', 'specialist'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['sv', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** A fixed list, so that each specialty has a name in every language. */
export const SPECIALTIES = [
  'allergology',
  'cardiology',
  'dermatology',
  'ear_nose_throat',
  'endocrinology',
  'gastroenterology',
  'general_medicine',
  'geriatrics',
  'gynaecology',
  'internal_medicine',
  'neurology',
  'oncology',
  'ophthalmology',
  'orthopaedics',
  'paediatrics',
  'psychiatry',
  'pulmonology',
  'rheumatology',
  'urology',
] as const;
export type Specialty = (typeof SPECIALTIES)[number];

export const SLOT_STATUSES = ['free', 'held', 'booked'] as const;

export const VISIT_KINDS = ['booked_by_staff', 'booked_by_patient', 'drop_in', 'follow_up'] as const;

export const UNFINISHED_STATUSES = ['pending_payment', 'scheduled', 'ready', 'in_call'] as const;
export const VISIT_STATUSES = [
  ...UNFINISHED_STATUSES,
  'completed',
  'cancelled',
  'no_show',
  'late_cancelled',
] as const;
export type VisitStatus = (typeof VISIT_STATUSES)[number];

export const CANCEL_CAUSES = [
  'hold_expired',
  'hold_released',
  'patient',
  'clinic',
  'not_called',
  'drop_in_closed',
] as const;
export type CancelCause = (typeof CANCEL_CAUSES)[number];

export const CHARGE_REASONS = ['visit', 'no_show', 'late_cancel'] as const;
export type ChargeReason = (typeof CHARGE_REASONS)[number];

/** The phone app's URL scheme, by which e-ID and the payment page return to it. */
export const APP_SCHEME = 'hemstund';
