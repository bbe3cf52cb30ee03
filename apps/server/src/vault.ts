import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { LRUCache } from 'lru-cache';

const IV_BYTES = 12;
const TAG_BYTES = 16;

export type Vault = ReturnType<typeof createVault>;

/** All that SECRET_KEY protects. Sealed values belong in columns named `sealed_…`, which a key rotation rewrites. */
export function createVault(secretKey: string) {
  const keyFor = (purpose: string) => Buffer.from(hkdfSync('sha256', secretKey, 'multipush', purpose, 32));
  const sealingKey = keyFor('sealing');
  const digestKey = keyFor('digests');

  function decrypt(sealed: string) {
    const bytes = Buffer.from(sealed, 'base64');
    const decipher = createDecipheriv('aes-256-gcm', sealingKey, bytes.subarray(0, IV_BYTES), {
      authTagLength: TAG_BYTES,
    });
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()]).toString();
  }

  // A busy target's settings are opened for every delivery.
  const recentlyOpened = new LRUCache<string, string>({ max: 5000, memoMethod: decrypt });

  return {
    keyFor,

    seal(value: unknown) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv('aes-256-gcm', sealingKey, iv);
      const sealed = [iv, cipher.update(JSON.stringify(value)), cipher.final(), cipher.getAuthTag()];
      return Buffer.concat(sealed).toString('base64');
    },

    /** Throws if the value was sealed under another key. */
    open<Value = string>(sealed: string) {
      return JSON.parse(recentlyOpened.memo(sealed)) as Value;
    },

    /** A keyed hash, for what is too short to store under a plain one. Begin with a word for its purpose. */
    digest: (...parts: string[]) => createHmac('sha256', digestKey).update(JSON.stringify(parts)).digest('base64url'),
  };
}

/** For looking up a long random secret. It outlives a change of SECRET_KEY. */
export const fingerprint = (secret: string) => hash('sha256', secret, 'base64url');

export const isSameSecret = (a: string, b: string) =>
  timingSafeEqual(hash('sha256', a, 'buffer'), hash('sha256', b, 'buffer'));
