import { createHeartbeat } from '@multipush/contract/heartbeats';
import { markRead } from '@multipush/contract/inbox';
import { sendMessage } from '@multipush/contract/send';
import { createToken } from '@multipush/contract/tokens';
import { bearer } from '../../test/world/client.ts';
import type { Person } from '../../test/world/person.ts';

const diskReport = (
  used: number,
) => `**db-1** has used **${used}%** of \`/var/lib/postgresql\` and will be full in about 3 hours.

| Volume | Size | Used | Trend |
| --- | ---: | ---: | --- |
| data | 500 GB | <span style="color:#c62828">${used}%</span> | +3% an hour |
| wal | 100 GB | 42% | steady |
| root | 40 GB | 18% | steady |

The largest growth is an inactive replication slot:

\`\`\`sql
select pg_drop_replication_slot('analytics');
\`\`\``;

export async function seedMessages(demo: Person) {
  async function senderNamed(name: string) {
    const headers = bearer((await demo.call(createToken, { body: { name } })).token);
    return async (body: Parameters<Person['send']>[0]) =>
      (await demo.script.request(sendMessage, { body, headers })).body;
  }
  const [monitoring, ci, shop] = [await senderNamed('Monitoring'), await senderNamed('CI'), await senderNamed('Shop')];

  const alreadyRead = [
    await demo.send({
      title: 'Nightly backup finished',
      content: '12.4 GB in 6 min 12 s. The restore check passed.',
      priority: 'low',
    }),
    await monitoring({
      title: 'Certificate expires in 14 days',
      content: 'The certificate of `api.example.com` has not renewed itself.',
      channels: ['app', 'email', 'webhook:security'],
    }),
  ];
  for (const params of alreadyRead) await demo.call(markRead, { params });

  await shop({
    title: '新订单 #20481',
    content: '机械键盘 × 1，实付 **¥499.00**\n请在 24 小时内发货。',
    channels: ['app', 'wechat', 'wecom'],
    params: { order: '20481', city: '杭州' },
  });
  await ci({
    title: 'Deployed api v2.14.0',
    content:
      'All **412** tests passed and the rollout took 48 s.\n\n- Faster order search\n- Retries for payment callbacks',
    channels: ['app', 'slack', 'feishu'],
    url: 'https://example.com/deployments/2140',
  });
  for (const used of [85, 88, 91]) {
    await monitoring({
      title: 'Disk almost full on db-1',
      content: diskReport(used),
      channels: ['app', 'dingtalk', 'webhook'],
      priority: 'urgent',
      key: 'disk-db-1',
      mustAcknowledge: true,
      escalate: [
        { afterSeconds: 900, channels: ['email'] },
        { afterSeconds: 1800, channels: ['sms'] },
      ],
      url: 'https://example.com/hosts/db-1',
      params: { host: 'db-1', region: 'cn-hangzhou' },
    });
  }

  const backup = { name: 'Nightly backup', schedule: { cron: '0 3 * * *' }, graceSeconds: 1800 };
  await fetch((await demo.call(createHeartbeat, { body: backup })).url);
}
