import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { serveOverMutualTls } from '../../dev/standIns/bankId/overTls';

/** The settings that point a production server at the stand-ins. Certificates are written to `folder`. */
export async function productionSettings({ standIns, databaseUrl, port, folder }) {
  const bankId = await serveOverMutualTls(standIns.bankId);
  const env = {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: String(port),
    CLINIC_NAME: 'Hemstund Specialistvård AB',
    CLINIC_ADDRESS: 'Exempelgatan 1, 111 22 Stockholm',
    CLINIC_PHONE: '08-465 004 00',
    CLINIC_EMAIL: 'kliniken@hemstund.example',
    BANKID_URL: bankId.apiUrl,
    BANKID_CA_FILE: join(folder, 'bankid-root.pem'),
    BANKID_CERT_FILE: join(folder, 'clinic.pem'),
    BANKID_APP_URL: standIns.settings.bankId.appUrl,
    PAYMENT_GATEWAY_URL: standIns.settings.gateway.url,
    PAYMENT_GATEWAY_KEY: standIns.settings.gateway.apiKey,
    SMTP_URL: standIns.settings.smtp.url,
    MAIL_FROM: 'kliniken@hemstund.example',
    TURN_URLS: 'turn:127.0.0.1:3478',
    TURN_SECRET: 'shared with no relay at all',
  };
  await writeFile(env.BANKID_CA_FILE, bankId.tls.ca);
  await writeFile(env.BANKID_CERT_FILE, `${bankId.tls.cert}\n${bankId.tls.key}`);
  return { env, close: bankId.close };
}
