import { createPrivateKey, generateKeyPairSync } from 'node:crypto';
import { isPublicDomain } from '../public-domain.ts';

/** In base64url. The public key is one marker byte, then its two coordinates. */
export interface WebPushKeys {
  publicKey: string;
  privateKey: string;
}

export function generateWebPushKeys(): WebPushKeys {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return {
    publicKey: publicKey.export({ type: 'spki', format: 'der' }).subarray(-65).toString('base64url'),
    privateKey: String(privateKey.export({ format: 'jwk' }).d),
  };
}

export function signingKey({ publicKey, privateKey: d }: WebPushKeys) {
  const point = Buffer.from(publicKey, 'base64url');
  const [x, y] = [point.toString('base64url', 1, 33), point.toString('base64url', 33)];
  return createPrivateKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y, d } });
}

/** Apple refuses every push whose contact is not on a public domain, so a private server names a neutral one. */
export function defaultContact(publicUrl: string) {
  const { hostname } = new URL(publicUrl);
  return isPublicDomain(hostname) ? `https://${hostname}` : 'mailto:multipush@example.com';
}

export const isPublicContact = (contact: string) =>
  isPublicDomain(URL.parse(contact.replace(/^mailto:.*@/, 'https://'))?.hostname ?? '');
