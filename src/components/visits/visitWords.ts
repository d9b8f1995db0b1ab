import type { VisitSummary } from '@hemstund/contract';
import { i18n } from '../../i18n';
import { formatPrice } from '../../utils/format';

export function chargeText({ charge }: VisitSummary) {
  if (!charge) return i18n.t('visits.charge.none');
  const price = formatPrice(charge.amountSek);
  if (charge.partner) return i18n.t('visits.charge.partner', { price, partner: charge.partner });
  return i18n.t(charge.status === 'paid' ? 'visits.charge.paid' : 'visits.charge.unpaid', { price });
}

export const isPaidByCard = ({ charge }: VisitSummary) => charge?.status === 'paid' && !charge.partner;

/** A charge that is left to pay on a visit that stands without it, such as one that staff booked. */
export const isOwed = ({ status, charge }: VisitSummary) =>
  status !== 'pending_payment' && charge !== null && !charge.partner && charge.status !== 'paid';

export const refundText = ({ refund, priceSek }: VisitSummary) =>
  refund && i18n.t(`visits.refund.${refund}`, { price: formatPrice(priceSek) });

/** A drop-in visit has no start until it is taken, so it goes by when it was asked for. */
export const shownStart = (visit: VisitSummary) => visit.scheduledAt ?? visit.createdAt;
