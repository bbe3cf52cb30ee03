import { setTimeout as pause } from 'node:timers/promises';
import { listMessages } from '@multipush/contract/inbox';
import { bearer, createClient } from '../world/client.ts';
import { openLive } from '../world/live.ts';
import { chance, choose } from './options.ts';

/** Catches up only when its live connection says to, so a lost event shows as a missed entry. */
export function startSyncingClient(urls: string[], user: { id: string; accessToken(): Promise<string> }, name: string) {
  const seen: string[] = [];
  const removed = new Set<string>();
  let cursor = '0';
  let mood: 'restless' | 'settled' | 'stopped' = 'restless';

  async function catchUp(url: string, accessToken: string) {
    for (let hasMore = true; hasMore;) {
      const page = await createClient(url, () => bearer(accessToken)).call(listMessages, { query: { after: cursor } });
      seen.push(...page.items.map(({ id }) => id));
      for (const id of page.removedIds) removed.add(id);
      ({ cursor, hasMore } = page);
    }
  }

  async function visit(url: string, stayMs: number) {
    const accessToken = await user.accessToken();
    const live = await openLive(url, accessToken);
    const leaveAt = Date.now() + stayMs;
    let isOpen = true;
    void live.closed.then(() => (isOpen = false));
    try {
      while (isOpen && (mood === 'settled' || (mood === 'restless' && Date.now() < leaveAt))) {
        if (live.events.splice(0).some(({ type }) => type === 'ready' || type === 'inbox'))
          await catchUp(url, accessToken);
        await pause(300);
      }
    } finally {
      live.close();
    }
  }

  async function comeAndGo() {
    for (let turn = 0; mood !== 'stopped'; turn++) {
      await visit(choose(urls, `${name} server ${turn}`), chance(`${name} stay ${turn}`) * 15_000).catch(() => {});
      await pause(chance(`${name} absence ${turn}`) * 2000);
    }
  }

  void comeAndGo();
  return { userId: user.id, seen, removed, settle: () => void (mood = 'settled'), stop: () => void (mood = 'stopped') };
}
