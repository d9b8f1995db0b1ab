export interface EidOrder {
  orderRef: string;
  autoStartToken: string;
  qrStartToken: string;
  /** Never leaves the server. */
  qrStartSecret: string;
}

export interface EidPerson {
  personalNumber: string;
  givenName: string;
  surname: string;
}

/** The provider's whole proof of a sign-in, signature included. */
export interface EidCompletion {
  user: EidPerson;
  risk?: string;
  [field: string]: unknown;
}

export type EidProgress =
  { status: 'pending' | 'failed'; hintCode?: string } | { status: 'complete'; completionData: EidCompletion };

/** The national mobile e-ID. A call that the provider answers with an error throws `EidRefusal`. */
export interface EidProvider {
  start(request: { endUserIp: string; returnUrl?: string }): Promise<EidOrder>;
  /** A final result is delivered once, so store it before doing anything else. */
  collect(orderRef: string): Promise<EidProgress>;
  cancel(orderRef: string): Promise<void>;
  /** The address that opens the e-ID app on the person's own device. */
  launchUrl(autoStartToken: string, device: 'mobile' | 'computer'): string;
}

export class EidRefusal extends Error {
  constructor(
    readonly httpStatus: number,
    readonly errorCode: string | undefined,
  ) {
    super(`The e-ID service answered ${httpStatus} (${errorCode ?? 'no error code'})`);
  }
}
