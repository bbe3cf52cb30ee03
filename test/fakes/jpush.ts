import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { basicLogin, rateLimit, type Reply, startWire } from './wire.ts';

const Body = z.strictObject({
  platform: z.tuple([z.literal('android')]),
  audience: z.strictObject({ registration_id: z.tuple([z.string().regex(/^\w+$/)]) }),
  notification: z.strictObject({
    android: z.strictObject({
      title: z.string(),
      alert: z.string().min(1),
      channel_id: z.string(),
      priority: z.int().min(-2).max(2),
      style: z.literal(3).optional(),
      big_pic_path: z
        .url()
        .regex(/\.(png|jpg)$/)
        .optional(),
      extras: z.record(z.string(), z.string()),
      intent: z.strictObject({ url: z.url() }),
    }),
  }),
  options: z.strictObject({
    time_to_live: z.int().max(259_200),
    classification: z.literal([0, 1]),
    third_party_channel: z.record(z.string(), z.looseObject({})).optional(),
  }),
});

const refuse = (status: number, code: number, message: string): Reply => ({
  status,
  json: { error: { code, message } },
});

/** It knows only the registration ids that `register` gave out. */
export async function startJpush({ now }: { now: () => number }) {
  const [appKey, secret] = [randomBytes(12).toString('hex'), randomBytes(12).toString('hex')];
  const sent: z.infer<typeof Body>[] = [];
  const registrations = new Set<string>();
  const admits = rateLimit(now, 600, 60_000);

  const wire = await startWire((call) => {
    if (call.method !== 'POST' || call.url.pathname !== '/v3/push') return { status: 404 };
    if (basicLogin(call) !== `${appKey}:${secret}`) return refuse(401, 1004, 'Authen failed');
    const body = Body.safeParse(call.json()).data;
    if (!body) return refuse(400, 1003, 'A parameter is not valid');
    if (Buffer.byteLength(JSON.stringify(body.notification)) > 4000) return refuse(400, 1005, 'Message is too large');
    if (!registrations.has(body.audience.registration_id[0])) return refuse(400, 1011, 'Cannot find the audience');
    if (!admits()) return refuse(429, 2002, 'Rate limit exceeded');
    // Its ids are past what a JavaScript number holds.
    return { text: `{"sendno":"0","msg_id":${2n ** 54n + BigInt(sent.push(body))}}` };
  });
  return {
    ...wire,
    settings: { JPUSH_URL: wire.url, JPUSH_APP_KEY: appKey, JPUSH_MASTER_SECRET: secret },
    sent,
    register: (id = randomBytes(10).toString('hex')) => {
      registrations.add(id);
      return id;
    },
    unregister: (id: string) => void registrations.delete(id),
  };
}
