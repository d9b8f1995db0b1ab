import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { readSettings } from '.';
import { generateCertificates } from '../../../dev/standIns/bankId/overTls';

const folder = mkdtempSync(join(tmpdir(), 'hemstund-settings-'));
const { ca, client } = await generateCertificates();
writeFileSync(join(folder, 'root.pem'), ca);
writeFileSync(join(folder, 'clinic.pem'), `${client.cert}\n${client.key}`);
afterAll(() => rmSync(folder, { recursive: true }));

const REQUIRED = {
  DATABASE_URL: 'postgres://hemstund:hush@db.example/hemstund',
  PUBLIC_URL: 'https://Care.example/',
  CLINIC_NAME: 'Hemstund Specialistvård AB',
  CLINIC_ADDRESS: 'Exempelgatan 1',
  CLINIC_PHONE: '08-465 004 00',
  CLINIC_EMAIL: 'kliniken@care.example',
  BANKID_URL: 'https://bankid.example/rp/v6.0/',
  BANKID_CA_FILE: join(folder, 'root.pem'),
  BANKID_CERT_FILE: join(folder, 'clinic.pem'),
  PAYMENT_GATEWAY_URL: 'https://pay.example',
  PAYMENT_GATEWAY_KEY: 'hush',
  SMTP_URL: 'smtp://user:hush@mail.example:587',
  MAIL_FROM: 'kliniken@care.example',
  TURN_URLS: 'turn:turn.example:3478, turns:turn.example:5349?transport=tcp',
  TURN_SECRET: 'hush'.repeat(4),
};

function problemsWith(environment) {
  try {
    readSettings(environment);
    return [];
  } catch ({ message }) {
    return message.split('\n  ').slice(1);
  }
}

test('the required settings are enough, and the defaults are safe', () => {
  expect(readSettings(REQUIRED)).toMatchObject({
    address: { host: '127.0.0.1', port: 4000 },
    bankId: { apiUrl: 'https://bankid.example/rp/v6.0', appUrl: undefined },
    smtp: { requireTls: true },
    server: {
      allowedOrigins: ['https://care.example'],
      trustedProxies: ['127.0.0.1', '::1'],
      relay: { turnUrls: ['turn:turn.example:3478', 'turns:turn.example:5349?transport=tcp'], stunUrls: [] },
      crashReportOrigin: undefined,
    },
  });
});

test('one message names everything that an unedited .env.example lacks', () => {
  const example = parseEnv(readFileSync('.env.example', 'utf8'));
  expect(Object.keys(example)).toEqual(expect.arrayContaining(Object.keys(REQUIRED)));
  expect(problemsWith(example)).toEqual(Object.keys(REQUIRED).map((name) => `${name} is missing`));
});

test.each([
  ['DATABASE_URL', 'mysql://user:hush@db.example'],
  ['PUBLIC_URL', 'http://care.example'],
  ['PUBLIC_URL', 'https://care.example/clinic'],
  ['PUBLIC_URL', 'care.example'],
  ['BANKID_URL', 'http://127.0.0.1/rp/v6.0'],
  ['BANKID_URL', 'https://bankid.example/rp/v5.1'],
  ['BANKID_CA_FILE', 'package.json'],
  ['BANKID_CERT_FILE', 'no-such-file.p12'],
  ['BANKID_CERT_FILE', REQUIRED.BANKID_CA_FILE],
  ['PAYMENT_GATEWAY_URL', 'http://pay.example'],
  ['PAYMENT_GATEWAY_URL', 'http://localhost.pay.example'],
  ['SMTP_URL', 'smtp://user:hush@mail.example?ignoreTLS=true'],
  ['MAIL_FROM', 'kliniken'],
  ['TURN_URLS', 'stun:turn.example,turn://turn.example'],
  ['TURN_SECRET', 'hush'],
  ['PORT', '70000'],
  ['PORT', 'http'],
  ['TRUSTED_PROXIES', 'true'],
  ['ALLOWED_ORIGINS', '*'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is refused, without quoting a secret', (name, value) => {
  const problems = problemsWith({ ...REQUIRED, [name]: value });
  expect(problems).toEqual([expect.stringMatching(`^${name} must `)]);
  expect(problems[0]).not.toContain('hush');
});

test('a gateway and a mail server on this host need no TLS', () => {
  const local = { PAYMENT_GATEWAY_URL: 'http://127.0.0.1:9000', SMTP_URL: 'smtp://localhost:25' };
  expect(readSettings({ ...REQUIRED, ...local }).smtp.requireTls).toBe(false);
});
