import { z } from 'zod';
import {
  address,
  clientCertificateFile,
  isLoopback,
  listOf,
  origin,
  rootCertificateFile,
  serviceAddress,
  text,
} from './values';

const TURN_SECRET_MIN_CHARACTERS = 16;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error'];

const email = text.pipe(z.email('must be an e-mail address'));
const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list addresses or ranges such as 10.0.0.0/24',
);

const variables = (passphrase?: string) =>
  z.object({
    DATABASE_URL: address(({ protocol }) => /^postgres(ql)?:$/.test(protocol), 'a postgres:// address'),
    PUBLIC_URL: origin,
    CLINIC_NAME: text,
    CLINIC_ADDRESS: text,
    CLINIC_PHONE: text,
    CLINIC_EMAIL: email,
    BANKID_URL: address(
      ({ protocol, pathname }) => protocol === 'https:' && pathname.includes('/rp/v6'),
      'an https:// address of version 6, such as https://appapi2.bankid.com/rp/v6.0',
    ),
    BANKID_CA_FILE: rootCertificateFile,
    BANKID_CERT_FILE: clientCertificateFile(passphrase),
    BANKID_APP_URL: serviceAddress.optional(),
    PAYMENT_GATEWAY_URL: serviceAddress,
    PAYMENT_GATEWAY_KEY: text,
    // A query would set nodemailer's options, and could turn TLS off.
    SMTP_URL: address(
      ({ protocol, search }) => /^smtps?:$/.test(protocol) && !search,
      'an smtp:// or smtps:// address without a query',
    ),
    MAIL_FROM: email,
    TURN_URLS: listOf(
      z.string().regex(/^turns?:[^\s/]+$/, 'must list addresses such as turn:turn.example.se:3478'),
    ),
    TURN_SECRET: text.min(
      TURN_SECRET_MIN_CHARACTERS,
      `must have at least ${TURN_SECRET_MIN_CHARACTERS} characters`,
    ),
    STUN_URLS: listOf(
      z.string().regex(/^stuns?:[^\s/?]+$/, 'must list addresses such as stun:turn.example.se:3478'),
    ).default([]),
    HOST: text.default('127.0.0.1'),
    PORT: z.coerce.number('must be a number from 1 to 65535').int().min(1).max(65_535).default(4000),
    TRUSTED_PROXIES: listOf(proxy).default(['127.0.0.1', '::1']),
    ALLOWED_ORIGINS: listOf(origin).default([]),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
    EXPO_PUBLIC_SENTRY_DSN: serviceAddress.optional(),
  });

function checkVariables(environment: NodeJS.ProcessEnv) {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = variables(environment.BANKID_CERT_PASSPHRASE).safeParse(Object.fromEntries(given));
  if (data) return data;

  const problems = new Set(error.issues.map(({ path, message }) => `  ${String(path[0])} ${message}`));
  throw new Error(
    ['Some settings are missing or wrong. .env.example describes them all.', ...problems].join('\n'),
  );
}

/** Production's settings. Throws one message that names every missing or wrong one. */
export function readSettings(environment: NodeJS.ProcessEnv) {
  const env = checkVariables(environment);
  return {
    databaseUrl: env.DATABASE_URL,
    address: { host: env.HOST, port: env.PORT },
    bankId: {
      apiUrl: env.BANKID_URL,
      appUrl: env.BANKID_APP_URL,
      tls: { ca: env.BANKID_CA_FILE, ...env.BANKID_CERT_FILE },
    },
    gateway: { url: env.PAYMENT_GATEWAY_URL, apiKey: env.PAYMENT_GATEWAY_KEY },
    smtp: {
      url: env.SMTP_URL,
      from: { name: env.CLINIC_NAME, address: env.MAIL_FROM },
      requireTls: !isLoopback(new URL(env.SMTP_URL)),
    },
    server: {
      apiUrl: env.PUBLIC_URL,
      webUrl: env.PUBLIC_URL,
      allowedOrigins: [env.PUBLIC_URL, ...env.ALLOWED_ORIGINS],
      trustedProxies: env.TRUSTED_PROXIES,
      clinic: {
        name: env.CLINIC_NAME,
        address: env.CLINIC_ADDRESS,
        phone: env.CLINIC_PHONE,
        email: env.CLINIC_EMAIL,
      },
      relay: { stunUrls: env.STUN_URLS, turnUrls: env.TURN_URLS, turnSecret: env.TURN_SECRET },
      crashReportOrigin: env.EXPO_PUBLIC_SENTRY_DSN && new URL(env.EXPO_PUBLIC_SENTRY_DSN).origin,
      log: { level: env.LOG_LEVEL },
    },
  };
}
