import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { SAMPLE_CONTACT } from '../../dev/sampleClinic/people';
import { serveOverMutualTls } from '../../dev/standIns/bankId/overTls';

/** The settings that point a production server at the stand-ins. Certificates are written to `folder`. */
export async function productionSettings({ standIns, databaseUrl, port, folder }) {
  const bankId = await serveOverMutualTls(standIns.bankId);
  const env = {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: String(port),
    CLINIC_NAME: SAMPLE_CONTACT.name,
    CLINIC_ADDRESS: SAMPLE_CONTACT.address,
    CLINIC_PHONE: SAMPLE_CONTACT.phone,
    CLINIC_EMAIL: SAMPLE_CONTACT.email,
    BANKID_URL: bankId.apiUrl,
    BANKID_CA_FILE: join(folder, 'bankid-root.pem'),
    BANKID_CERT_FILE: join(folder, 'clinic.pem'),
    BANKID_APP_URL: standIns.settings.bankId.appUrl,
    PAYMENT_GATEWAY_URL: standIns.settings.gateway.url,
    PAYMENT_GATEWAY_KEY: standIns.settings.gateway.apiKey,
    SMTP_URL: standIns.settings.smtp.url,
    MAIL_FROM: SAMPLE_CONTACT.email,
    TURN_URLS: 'turn:127.0.0.1:3478',
    TURN_SECRET: 'shared with no relay at all',
  };
  await writeFile(env.BANKID_CA_FILE, bankId.tls.ca);
  await writeFile(env.BANKID_CERT_FILE, `${bankId.tls.cert}\n${bankId.tls.key}`);
  return { env, close: bankId.close };
}
