import { KumaNotice } from '@multipush/contract/dialects/hooks';
import { readQuery } from '../../http/body.ts';
import { memberOf } from '../../alerts/members.ts';
import type { Describe } from '../shared/dialect.ts';
import { jsonOrText, LOSSY } from '../shared/read.ts';
import { describeJson } from './json.ts';
import { NO_ALARM } from './no-alarm.ts';

/** By the heartbeat's `status`. */
const STATES = ['Down', 'Up', 'Pending', 'Maintenance'];

export const describeKumaNotice: Describe = (body, request) => {
  const inQuery = Object.entries(readQuery(request, LOSSY)).map(([name, value]) => [
    name,
    jsonOrText(value.toString()),
  ]);
  const payload: unknown = request.method === 'GET' ? Object.fromEntries(inQuery) : body;
  const { monitor, heartbeat, msg } = KumaNotice.safeParse(payload).data ?? {};
  const state = STATES[heartbeat?.status ?? -1];
  // The Test button and certificate notices send only `msg`.
  if (!monitor || !heartbeat || !state) return describeJson(payload);

  const { name = 'monitor', hostname, port } = monitor;
  const { monitorID = monitor.id ?? name, time, localDateTime, timezone = '', ping } = heartbeat;
  // A monitor that checks no URL still has one, a bare "https://". One that does may hold a password.
  const url = monitor.url?.endsWith('://') ? undefined : monitor.url?.replace(/^(\w+:\/\/)[^/]*@/, '$1');
  return {
    title: `${state}: ${name}`,
    content: [heartbeat.msg ?? msg, monitor.description].filter(Boolean).join('\n\n'),
    contentType: 'text',
    url,
    tags: monitor.tags?.map((tag) => [tag.name, tag.value].filter(Boolean).join(':')),
    params: {
      address: url ?? (hostname && port ? `${hostname}:${port}` : hostname),
      time: localDateTime ? `${localDateTime} ${timezone}` : time && `${time} UTC`,
      ping: ping && `${ping} ms`,
    },
    ...(state !== 'Down' && NO_ALARM),
    key: `uptime-kuma:${monitorID}`,
    members: state === 'Down' ? [memberOf(monitorID)] : [],
  };
};
