import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';

// Each message continues a sentence that begins with the setting's name. None quotes the value, which may be secret.

export const isLoopback = ({ hostname }: URL) => ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
const isSecureOrLocal = (url: URL) =>
  url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url));

export const text = z.string('is missing');

export const address = (isRight: (url: URL) => boolean, expected: string) =>
  text
    .refine((value) => URL.canParse(value) && isRight(new URL(value)), `must be ${expected}`)
    .overwrite((value) => value.replace(/\/$/, ''));

export const serviceAddress = address(isSecureOrLocal, 'an https:// address, unless it is on this host');

export const origin = address(
  (url) => isSecureOrLocal(url) && url.href === `${url.origin}/`,
  'an https:// address without a path, such as https://care.example.se',
).transform((value) => new URL(value).origin);

export const listOf = (item: z.ZodType<string, string>) =>
  text.transform((value) => value.split(/\s*,\s*/)).pipe(z.array(item));

function file<Content>(load: (bytes: Buffer) => Content, expected: string) {
  return text.transform((path, context) => {
    try {
      return load(readFileSync(path));
    } catch (error) {
      context.addIssue(`must name ${expected} (${error})`);
      return z.NEVER;
    }
  });
}

export const rootCertificateFile = file(
  (bytes) => new X509Certificate(bytes).toString(),
  'a certificate file',
);

export const clientCertificateFile = (passphrase?: string) =>
  file((bytes) => {
    const identity = {
      passphrase,
      ...(bytes.includes('-----BEGIN') ? { cert: bytes, key: bytes } : { pfx: bytes }),
    };
    createSecureContext(identity);
    return identity;
  }, 'a .p12 or PEM file that BANKID_CERT_PASSPHRASE opens; docs/running.md tells how to convert a .p12 with legacy encryption');
