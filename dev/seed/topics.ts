import { publishPost } from '@multipush/contract/posts';
import { approveTopic, createReport, listReviewTopics } from '@multipush/contract/review';
import { createTopic, subscribe, type TopicText } from '@multipush/contract/topics';
import type { Person } from '../../test/world/person.ts';

const APPROVED: (TopicText & { post: { title: string; content: string } })[] = [
  {
    name: 'Morning briefing',
    description: 'The night’s incidents, today’s releases and who is on call.',
    category: 'briefing',
    scheduleNote: 'Weekdays at 08:00',
    post: {
      title: 'A quiet night, two releases today',
      content: 'No incidents overnight.\n\n- **10:00** api v2.14\n- **15:00** the new checkout page',
    },
  },
  {
    name: '杭州天气预警',
    description: '暴雨、台风和寒潮预警，发布后第一时间推送。',
    category: 'weather',
    scheduleNote: '有预警时推送',
    post: { title: '寒潮蓝色预警', content: '预计 48 小时内最低气温下降 **8℃** 以上，请注意防寒。' },
  },
  {
    name: 'Market close',
    description: 'Main indices and exchange rates in one table.',
    category: 'markets',
    scheduleNote: 'Trading days at 15:30',
    post: {
      title: 'Indices close higher',
      content: '| Index | Change |\n| --- | ---: |\n| Large caps | +0.8% |\n| Small caps | +1.2% |',
    },
  },
];

export async function seedTopics({ demo, editor, reviewer }: Record<'demo' | 'editor' | 'reviewer', Person>) {
  for (const { post, ...text } of APPROVED) {
    const params = { id: (await editor.call(createTopic, { body: { ...text, visibility: 'public' } })).id };
    const { items: pending } = await reviewer.call(listReviewTopics);
    await reviewer.call(approveTopic, { params, body: pending.find(({ id }) => id === params.id) });
    if (text.category === 'briefing') await demo.call(subscribe, { params });
    if (text.category === 'markets') await demo.call(createReport, { body: { topicId: params.id, reason: 'spam' } });
    await editor.call(publishPost, { params, body: post });
  }

  await editor.call(createTopic, {
    body: {
      name: 'Security advisories',
      description: 'Critical fixes for popular server software.',
      category: 'tech',
      visibility: 'public',
    },
  });
  await demo.call(createTopic, {
    body: {
      name: 'Maintenance windows',
      description: 'Planned work on our own systems.',
      category: 'status',
      visibility: 'private',
    },
  });
}
