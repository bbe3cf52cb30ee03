import { createCipheriv, createHash, randomBytes, randomInt } from 'node:crypto';

export type CallbackMode = 'plain' | 'compatible' | 'safe';

export interface CallbackKeys {
  appId: string;
  token: string;
  aesKey: string;
  mode: CallbackMode;
  /** In milliseconds. */
  time: number;
}

export function toXml(fields: Record<string, string | number | bigint>) {
  const elements = Object.entries(fields).map(
    ([name, value]) => `<${name}>${typeof value === 'string' ? `<![CDATA[${value}]]>` : value}</${name}>`,
  );
  return `<xml>${elements.join('\n')}\n</xml>`;
}

const sha1Sorted = (items: string[]) =>
  items
    .toSorted()
    .reduce((sha1, item) => sha1.update(item), createHash('sha1'))
    .digest('hex');

export function encrypt(
  { appId, aesKey }: Pick<CallbackKeys, 'appId' | 'aesKey'>,
  xml: string,
  salt = randomBytes(16),
) {
  const length = Buffer.alloc(4);
  length.writeUInt32BE(Buffer.byteLength(xml));
  const plain = Buffer.concat([salt, length, Buffer.from(xml + appId)]);
  const padding = 32 - (plain.length % 32);
  const key = Buffer.from(aesKey, 'base64');
  const cipher = createCipheriv('aes-256-cbc', key, key.subarray(0, 16)).setAutoPadding(false);
  return cipher.update(Buffer.concat([plain, Buffer.alloc(padding, padding)])).toString('base64');
}

/** The query and body with which WeChat would post this XML. */
export function wrapCallback(keys: CallbackKeys, xml: string) {
  const timestamp = String(Math.floor(keys.time / 1000));
  const nonce = String(randomInt(2 ** 31));
  const query: Record<string, string> = { signature: sha1Sorted([keys.token, timestamp, nonce]), timestamp, nonce };
  if (keys.mode === 'plain') return { query, body: xml };

  const Encrypt = encrypt(keys, xml);
  const envelope = toXml({ Encrypt });
  return {
    query: { ...query, encrypt_type: 'aes', msg_signature: sha1Sorted([keys.token, timestamp, nonce, Encrypt]) },
    body: keys.mode === 'safe' ? envelope : xml.replace('</xml>', '') + envelope.replace('<xml>', ''),
  };
}
