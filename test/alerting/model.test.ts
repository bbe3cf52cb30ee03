import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { clearQuietHours, mute, setQuietHours, unmute } from '@multipush/contract/alerting';
import { getAlertTimeline, handOverAlert } from '@multipush/contract/alerts';
import { markRead } from '@multipush/contract/inbox';
import { startFcm } from '../fakes/fcm.ts';
import { acknowledge as acknowledgeAs, NAMES, setUpTeam } from '../teams/scene.ts';
import { worldWith } from '../world/fixture.ts';
import { PAGER, setUp, titlesAt, wait } from './scene.ts';

const ACTIONS = ['fire', 'repeat', 'resolve', 'read', 'acknowledge', 'quiet', 'outage', 'restart', 'pause', 'pause'];
const STEPS = [
  { afterSeconds: 60, channels: PAGER },
  { afterSeconds: 180, channels: ['wecom'] },
];

test(
  'in any order of events, an unhandled alert is heard of, a handled one pages nobody, and no step runs twice',
  { timeout: 180_000 },
  async () => {
    const world = await worldWith({ fakes: { fcm: startFcm } });
    const runs = await fc.sample(fc.array(fc.constantFrom(...ACTIONS), { minLength: 14, maxLength: 14 }), {
      seed: 1,
      numRuns: 12,
    });

    for (const [run, actions] of runs.entries()) {
      const device = { name: 'Pixel 9', platform: 'android', push: { provider: 'fcm', token: world.fcm.register() } };
      const { user, pager, robot, read, acknowledge, alertOf, notices } = await setUp(world, () =>
        world.signIn({ device }),
      );
      const model = { state: 'resolved', firing: 0, firedAt: 0, isQuiet: false, isOut: false, latest: undefined };
      const title = () => `Down ${run}x${model.firing}x`;
      const countIn = (texts) => texts.filter((text) => JSON.stringify(text).includes(title())).length;
      const pages = () => [world.fcm.sent, pager.received, robot.sent].map(countIn);
      pager.received = [];

      async function settle(...seconds) {
        await wait(world, ...seconds);
        if (!model.isOut) pager.received.push(...titlesAt(pager));
        pager.calls.length = 0;
      }
      async function send() {
        model.latest = await user.send({ title: title(), key: 'site', priority: 'urgent', escalate: STEPS });
      }
      async function handle(how) {
        if (model.latest) await how(model.latest);
        if (model.state === 'firing') model.state = 'acknowledged';
      }
      function setOutage(isOut) {
        model.isOut = isOut;
        for (const service of [world.fcm, pager, robot]) service.misbehave(isOut ? 'error' : undefined);
      }
      const act = {
        fire() {
          if (model.state === 'resolved')
            Object.assign(model, { state: 'firing', firing: model.firing + 1, firedAt: world.now() });
          return send();
        },
        repeat: () => model.state !== 'resolved' && send(),
        async resolve() {
          model.latest = await user.send({ title: 'Up', key: 'site', resolved: true });
          model.state = 'resolved';
        },
        read: () => handle(read),
        acknowledge: () => handle(acknowledge),
        quiet() {
          model.isQuiet = !model.isQuiet;
          return model.isQuiet
            ? user.call(setQuietHours, { body: { start: '00:00', end: '23:59' } })
            : user.call(clearQuietHours);
        },
        outage: () => setOutage(!model.isOut),
        restart: () => world.restart(),
        pause: () => settle(45, 45),
      };

      for (const action of ['fire', ...actions, 'fire']) {
        const [before, firing] = [pages(), model.firing];
        await act[action]();
        await settle();
        const story = `${action} in ${actions.join()}`;
        expect((await alertOf(model.latest)).state, story).toBe(model.state);
        if (model.state !== 'firing' && firing === model.firing) expect(pages(), story).toEqual(before);
        expect(Math.max(...pages().slice(1)), story).toBeLessThanOrEqual(1);
      }

      const before = pages();
      await settle(10, 60, 300, 10, 60, 300);
      if (model.state === 'firing') expect(pages()[0] > 0 || (await notices()).length > 0, actions.join()).toBe(true);
      setOutage(false);
      await settle(60, 300, 300);
      if (model.state !== 'firing') expect(pages().slice(1, 2), actions.join()).toEqual(before.slice(1, 2));
      else expect(Math.min(...pages()), actions.join()).toBeGreaterThan(0);

      const { deliveries } = await user.call(getAlertTimeline, { params: model.latest });
      const stepsMade = deliveries.filter(
        ({ cause, status, note, createdAt }) =>
          cause === 'escalation' && status === 'delivered' && !note && Date.parse(createdAt) > model.firedAt,
      );
      expect(new Set(stepsMade.map(({ channel }) => channel)).size).toBe(stepsMade.length);
      await act.resolve();
    }
  },
);

const TEAM_ACTIONS = [
  'fire',
  'resolve',
  'read',
  'acknowledge',
  'hand over',
  'new shift',
  'remove',
  'mute',
  'pause',
  'pause',
];

test(
  "in any order of events, a team's firing alert has rung someone who is still in it, and a handled or muted one rings nobody",
  { timeout: 180_000 },
  async () => {
    const world = await worldWith({});
    await world.addServer();
    const runs = await fc.sample(fc.array(fc.constantFrom(...TEAM_ACTIONS), { minLength: 14, maxLength: 14 }), {
      seed: 1,
      numRuns: 8,
    });

    for (const actions of runs) {
      const { ana, people, team, fire, rung } = await setUpTeam(world, null);
      const order = people.toReversed();
      const nameOf = (person) => NAMES[people.indexOf(person)];
      const model = { state: 'resolved', isMuted: false, holder: undefined, latest: undefined, rang: new Set() };
      await team.setRota(order);
      for (const person of people) await person.call(setQuietHours, { body: { start: '00:00', end: '23:59' } });

      const startFiring = () => Object.assign(model, { state: 'firing', holder: undefined, rang: new Set() });
      const act = {
        async fire() {
          if (model.state === 'resolved') startFiring();
          model.latest = await fire();
        },
        async resolve() {
          model.latest = await team.send({ title: 'Up', key: 'Down', resolved: true });
          model.state = 'resolved';
        },
        read: () => order[0].call(markRead, { params: model.latest, body: {} }),
        async acknowledge() {
          await acknowledgeAs(order[0], model.latest);
          if (model.state === 'firing') Object.assign(model, { state: 'acknowledged', holder: order[0] });
        },
        async 'hand over'() {
          if (model.state === 'resolved') return;
          await ana.call(handOverAlert, { params: model.latest, body: { userId: order.at(-1).id } });
          startFiring();
        },
        'new shift': () => order.push(order.shift()) && team.setRota(order),
        async remove() {
          const leaver = order.find((person) => person !== ana);
          if (!leaver) return;
          await team.remove(order.splice(order.indexOf(leaver), 1)[0]);
          if (model.state === 'acknowledged' && model.holder === leaver) startFiring();
        },
        mute() {
          model.isMuted = !model.isMuted;
          return team.asAdmin.call(model.isMuted ? mute : unmute, {
            params: { id: team.tokenId },
            body: {},
          });
        },
        pause: () => wait(world, 301),
      };

      for (const action of ['fire', ...actions]) {
        await act[action]();
        const story = `${action} in ${actions.join()}`;
        const pushes = (await rung()).map((push) => push.split(': '));
        const pages = pushes.flatMap(([name, title]) => (title === 'Down' ? name : []));
        for (const name of pages) model.rang.add(name);

        expect((await team.alertOf(model.latest)).state, story).toBe(model.state);
        expect(order.map(nameOf), story).toEqual(expect.arrayContaining(pushes.map(([name]) => name)));
        expect(new Set(pages).size, story).toBe(pages.length);
        if (model.state !== 'firing' || model.isMuted) expect(pages, story).toEqual([]);
        else
          expect(
            order.some((person) => model.rang.has(nameOf(person))),
            story,
          ).toBe(true);
      }
      await act.resolve();
    }
  },
);
