import { createHmac, hash } from 'node:crypto';
import { SECOND } from '../clock.ts';

interface AccessKey {
  id: string;
  secret: string;
}

interface AliyunCall {
  host: string;
  action: string;
  params: Record<string, string>;
  now: number;
  nonce: string;
}

const sha256 = (text: string) => hash('sha256', text);
const hmac = (key: string | Buffer, text: string) => createHmac('sha256', key).update(text).digest();
const byName = (fields: Record<string, string>) => Object.entries(fields).sort(([a], [b]) => (a < b ? -1 : 1));

const percentEncode = (text: string) =>
  encodeURIComponent(text).replace(/[!'()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`);

/** Aliyun's ACS3 signature of a POST that has a query and no body. */
export function signAliyun(key: AccessKey, { host, action, params, now, nonce }: AliyunCall) {
  const query = byName(params)
    .map(([name, value]) => `${name}=${percentEncode(value)}`)
    .join('&');
  const bodyHash = sha256('');
  const headers = {
    'x-acs-action': action,
    'x-acs-content-sha256': bodyHash,
    'x-acs-date': new Date(now).toISOString().replace(/\.\d+/, ''),
    'x-acs-signature-nonce': nonce,
    'x-acs-version': '2017-05-25',
  };
  const signed = byName({ host, ...headers });
  const names = signed.map(([name]) => name).join(';');
  const block = signed.map(([name, value]) => `${name}:${value}\n`).join('');
  const request = ['POST', '/', query, block, names, bodyHash].join('\n');
  const signature = hmac(key.secret, `ACS3-HMAC-SHA256\n${sha256(request)}`).toString('hex');
  const authorization = `ACS3-HMAC-SHA256 Credential=${key.id},SignedHeaders=${names},Signature=${signature}`;
  return { query, headers: { ...headers, authorization } };
}

/** Tencent Cloud's TC3 signature of a JSON POST to its SMS service. */
export function signTencent(key: AccessKey, { host, body, now }: { host: string; body: string; now: number }) {
  const timestamp = String(Math.floor(now / SECOND));
  const utcDay = new Date(now).toISOString().slice(0, 10);
  const scope = `${utcDay}/sms/tc3_request`;
  const request = `POST\n/\n\ncontent-type:application/json\nhost:${host}\n\ncontent-type;host\n${sha256(body)}`;
  const dayKey = hmac(hmac(hmac(`TC3${key.secret}`, utcDay), 'sms'), 'tc3_request');
  const signature = hmac(dayKey, ['TC3-HMAC-SHA256', timestamp, scope, sha256(request)].join('\n')).toString('hex');
  return {
    'content-type': 'application/json',
    'x-tc-timestamp': timestamp,
    authorization: `TC3-HMAC-SHA256 Credential=${key.id}/${scope}, SignedHeaders=content-type;host, Signature=${signature}`,
  };
}
