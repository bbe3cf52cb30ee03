import { expect, test } from 'vitest';
import { staleAmong } from '../src/push/tray.ts';

const [BEFORE, NOW, LATER] = ['02', '03', '04'].map((hour) => `2027-01-05T${hour}:00:00Z`);
const row = (id, alert = {}, readAt = null): any => ({
  id,
  readAt,
  alert: { id: 'db', isTracked: true, state: 'firing', ...alert },
});
const shown = { messageId: '2', alertId: 'db' };

test.for([
  ['stays after a silent repeat', [row('3')]],
  ['stays when read but not acknowledged', [row('2', {}, NOW)]],
  ['stays when it is news to the inbox', [row('1', { state: 'acknowledged' }, NOW)], [row('1')]],
  ['stays when it has rung after a snooze', [row('2', { state: 'acknowledged', snoozedUntil: BEFORE }, NOW)]],
  ['stays until its end has been read', [row('2', { state: 'resolved' })]],
  ['goes once a repeat is acknowledged', [row('3', { state: 'acknowledged' })]],
  ['goes while snoozed', [row('2', { state: 'acknowledged', snoozedUntil: LATER })]],
  ['goes when read, if it is mere progress', [row('3', { isTracked: false }, NOW)]],
  ['goes when deleted', []],
] as [string, any[], any[]?][])("an alert's notification %s", ([outcome, current, earlier = [row('2')]]) => {
  expect(staleAmong([shown], { earlier, current }, Date.parse(NOW))).toEqual(outcome.startsWith('goes') ? [shown] : []);
});

test('of two notifications of one alert, the newer stays', () => {
  const tray = [shown, { messageId: '3', alertId: 'db' }, { messageId: '1' }, { messageId: '4' }];
  expect(staleAmong(tray, { earlier: [], current: [] }, 0)).toEqual([shown]);
});
