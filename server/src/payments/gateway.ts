export interface Refund {
  key: string;
  status: 'pending' | 'succeeded' | 'failed';
}

export interface Checkout {
  /** The provider's own name for the payment. */
  reference: string;
  pageUrl: string;
  /** A cancelled checkout can still become paid, if the money was already on its way. */
  status: 'open' | 'paid' | 'cancelled';
  /** The last card tried was declined. The payer may try another. */
  declined: boolean;
  amountOre: number;
  currency: string;
  refunds: Refund[];
}

export interface CheckoutRequest {
  /** Our payment's id. */
  id: string;
  amountOre: number;
  language: string;
  /** Where the payment page sends the payer afterwards. Arriving there proves nothing. */
  returnUrl: string;
  /** Gets a POST of `{ id }` when the checkout changes, which only prompts a look-up. */
  callbackUrl: string;
}

/**
 * A hosted card checkout. Every call is addressed by our own ids and is safe to repeat, so a lost
 * reply loses nothing. A call that throws may or may not have taken effect.
 */
export interface PaymentGateway {
  open(request: CheckoutRequest): Promise<Checkout>;
  /** Null if the gateway has no such checkout. */
  lookUp(id: string): Promise<Checkout | null>;
  /** Closes an open checkout; a paid one stays paid. Null if the gateway has no such checkout. */
  cancel(id: string): Promise<Checkout | null>;
  /** Pays the whole amount back. A key names one attempt: after a failed one, use a new key. */
  refund(id: string, refundKey: string): Promise<Checkout>;
}
