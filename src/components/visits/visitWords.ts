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

export const refundText = ({ refund, priceSek }: VisitSummary) =>
  refund && i18n.t(`visits.refund.${refund}`, { price: formatPrice(priceSek) });

/** A drop-in visit has no start until it is taken, so it goes by when it was asked for. */
export const shownStart = (visit: VisitSummary) => visit.scheduledAt ?? visit.createdAt;
