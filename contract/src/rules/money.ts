import type { ChargeReason, VisitStatus } from '../vocabulary';

export const VISIT_PRICE_SEK = 350;

/** Why a visit in this status costs its price, or null when it costs nothing. */
export function chargeReasonFor(status: VisitStatus): ChargeReason | null {
  switch (status) {
    case 'cancelled':
      return null;
    case 'no_show':
      return 'no_show';
    case 'late_cancelled':
      return 'late_cancel';
    default:
      return 'visit';
  }
}
