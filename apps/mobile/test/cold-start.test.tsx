import { storedHead } from './sqlite.ts';
import { launch, showNotification } from './phone.tsx';
import { configure, fireEvent, screen, waitFor } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 30_000 });

const SENT_AT = '2027-01-05T03:00:00Z';
const messageOf = (seq, fields) => ({
  id: `0194d1b2-7c3e-7a10-8f21-5b6c7d8e9f0${seq}`,
  seq,
  preview: '',
  content: '',
  contentType: 'text',
  params: {},
  priority: 'urgent',
  requestedChannels: ['app'],
  createdAt: SENT_AT,
  ...fields,
});
const alert = { id: 'disk', isTracked: true, mustAcknowledge: true, state: 'acknowledged' };
const handedOver = messageOf(1, { title: 'Disk full', readAt: SENT_AT, alert });
const unread = messageOf(2, { title: 'Backup done', readAt: null });

const stored = {
  settings: { consentAt: SENT_AT, serverUrl: 'https://push.example.com' },
  session: { session: { accessToken: 'access', refreshToken: 'refresh', user: { id: 'ops', status: 'active' } } },
};
const answers = {
  'GET /api/server': { signInMethods: ['email'], pushProviders: ['apns', 'fcm'], sentryDsn: null },
  'GET /api/messages': { items: [unread, handedOver], removedIds: [], cursor: '2', hasMore: false, unreadCount: 1 },
  [`GET /api/messages/${unread.id}`]: unread,
};

test('until a sync, a notification goes when it is read here, and stays if only the cache calls it handled', async () => {
  await launch({ stored, answers });
  await waitFor(() => expect(storedHead().position.cursor).toBe('2'));
  await screen.unmount();

  let canSync = false;
  const starting = launch({ stored, answers, isReachable: (route) => canSync || route.endsWith(unread.id) });
  for (const { id } of [handedOver, unread]) showNotification(id);
  const { tray } = await starting;
  await fireEvent.press(await screen.findByText('Backup done'));
  await waitFor(() => expect(tray.has(unread.id)).toBe(false));
  expect([...tray.keys()]).toEqual([handedOver.id]);

  canSync = true;
  await waitFor(() => expect(tray.size).toBe(0));
});
