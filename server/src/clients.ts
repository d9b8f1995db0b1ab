import { createBankIdClient, type BankIdSettings } from './auth/bankIdClient';
import { createSmtpMailer, type SmtpSettings } from './mail/mailer';
import { createGatewayClient, type GatewaySettings } from './payments/gatewayClient';

interface ClientSettings {
  bankId: BankIdSettings;
  gateway: GatewaySettings;
  smtp: SmtpSettings;
}

/** The clients of the three outside services. */
export function createClients({ bankId, gateway, smtp }: ClientSettings) {
  return {
    eid: createBankIdClient(bankId),
    gateway: createGatewayClient(gateway),
    mailer: createSmtpMailer(smtp),
  };
}
