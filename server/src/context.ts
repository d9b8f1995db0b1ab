import type { ClinicContact } from '@hemstund/contract';
import type { FastifyBaseLogger } from 'fastify';
import type { EidProvider } from './auth/eid';
import type { Clock } from './clock';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { PaymentGateway } from './payments/gateway';

export interface ServerSettings {
  /** Where the payment gateway reaches this server. */
  apiUrl: string;
  /** Where links in mail open the app. */
  webUrl: string;
  /** The web origins that may call the API, and be returned to from e-ID and payment. */
  allowedOrigins: string[];
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  clinic: ClinicContact;
  relay?: { stunUrls: string[]; turnUrls: string[]; turnSecret: string };
  /** The folder of the built web app, when this server serves it. */
  webRoot?: string;
  /** Where the web app may send crash reports. */
  crashReportOrigin?: string;
  log: { level: string; stream?: { write(line: string): void } };
}

/** All that an entry point hands the server. */
export interface Dependencies {
  db: Database;
  clock: Clock;
  eid: EidProvider;
  gateway: PaymentGateway;
  mailer: Mailer;
  settings: ServerSettings;
}

export interface Context extends Dependencies {
  log: FastifyBaseLogger;
}
