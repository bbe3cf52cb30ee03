export const topicErrorWords = {
  send_time_passed: ['That time has passed. Choose a later one.', '该时间已过，请选择更晚的时间。'],
  send_time_too_far: ['Choose a time within the next 90 days.', '请选择 90 天以内的时间。'],
  too_many_subscriptions: [
    'You subscribe to as many topics as you may. Leave one first.',
    '订阅数量已达上限，请先退订一个。',
  ],
  too_many_scheduled_posts: [
    'This topic has too many scheduled posts. Cancel one first.',
    '定时内容已达上限，请先取消一条。',
  ],
  too_many_reports: [
    'You have made too many reports today. Try again tomorrow.',
    '今天的举报次数已达上限，请明天再试。',
  ],
  too_many_invite_guesses: [
    'Too many wrong invite codes. Try again in an hour.',
    '邀请码错误次数过多，请一小时后再试。',
  ],
} as const;
