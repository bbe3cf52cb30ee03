import { runSql, storedHead } from './sqlite.ts';
import { launch } from './phone.tsx';
import { readFileSync } from 'node:fs';
import { configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import stored from './released/0.3.0.json';

configure({ asyncUtilTimeout: 30_000 });

runSql(readFileSync(require.resolve('./released/0.3.0.sql'), 'utf8'));
const { position, pending } = storedHead();

test('the sign-in and inbox of version 0.3.0 open offline, and its queued writes are sent once', async () => {
  let isOnline = false;
  const nothingNew = { items: [], removedIds: [], cursor: position.cursor, hasMore: false, unreadCount: 0 };
  const { requests } = await launch({
    stored,
    isReachable: (route) => isOnline && route.includes('/api/messages'),
    answers: { 'GET /api/messages': nothingNew },
  });

  await screen.findByText('Load is 9');
  expect(screen.getByText('Version 2')).toBeOnTheScreen();
  // Both are the work of queued writes: a deletion, and "mark all read".
  expect(screen.queryByText('Refused')).toBeNull();
  expect(screen.queryAllByLabelText('Unread').filter(({ props }) => props.role === 'img')).toEqual([]);

  await fireEvent.press(screen.getByText('磁盘告警 Disk'));
  await screen.findByRole('button', { name: 'Open Link' });
  const [body] = screen.container.queryAll(({ type }) => type === 'WebView');
  expect(body.props.source.html).toContain('<strong>db-1</strong>');

  isOnline = true;
  const catchUps = () => requests.filter(({ route }) => route === 'GET /api/messages');
  await waitFor(() => expect(catchUps()).not.toEqual([]));
  expect(catchUps()[0].config).toMatchObject({
    baseURL: stored.settings.serverUrl,
    params: { after: position.cursor },
    headers: { Authorization: `Bearer ${stored.session.session.accessToken}` },
  });
  const [read, deleted, { upToSeq, readAt }] = pending;
  expect(requests.filter(({ route }) => /^(PATCH|DELETE|POST) \/api\/messages\/(?!lookup)/.test(route))).toMatchObject([
    { route: `PATCH /api/messages/${read.id}/read`, body: { readAt } },
    { route: `DELETE /api/messages/${deleted.id}` },
    { route: 'POST /api/messages/read', body: { upToSeq, readAt } },
  ]);
});
