import type { Delivery } from '@multipush/contract/deliveries';
import { splitTargetName } from '@multipush/contract/message';
import { useState } from 'react';
import { toast } from '../forms/toast.ts';
import { useLocalized } from '../i18n/words.ts';
import type { Routing } from '../sending/routing.ts';
import { useChannels } from './use-channels.ts';
import { useInstances } from './use-instances.ts';
import { useChannelWords } from './words.ts';

/** A delivery, or a name such as `webhook:db`. */
export type TargetLike = string | { channel: string; instanceCode?: string | null; recipient?: Delivery['recipient'] };

/** Gives a target's label, such as `Webhook · db`, and its channel's icon. */
export function useTargetLook() {
  const channels = useChannels().data;
  const localized = useLocalized();
  return (target: TargetLike) => {
    const { channel: type, instanceCode } = typeof target === 'string' ? splitTargetName(target) : target;
    const channel = channels?.find((candidate) => candidate.type === type);
    const name = channel ? localized(channel.name) : type;
    const which = instanceCode ?? (typeof target === 'string' ? undefined : target.recipient?.name);
    return { label: which ? `${name} · ${which}` : name, icon: channel?.icon, channel };
  };
}

/** Tells which names a message would not reach now. Until that is known, it accuses none. */
function useUnready() {
  const t = useChannelWords();
  const instances = useInstances().data;
  const lookOf = useTargetLook();

  function isUnready(name: string) {
    const { channel } = lookOf(name);
    if (!channel || !instances || channel.setup === 'devices') return false;
    if (channel.setup !== 'instances') return channel.state !== 'ready' || channel.notice?.needsAction === true;
    const { instanceCode } = splitTargetName(name);
    const named = instances.find(
      ({ type, code, isDefault }) => type === channel.type && (instanceCode ? code === instanceCode : isDefault),
    );
    return !named || named.problem !== null;
  }

  function warningOf(names: string[], words: 'notReady' | 'savedNotReady') {
    const labels = [...new Set(names)].filter(isUnready).map((name) => lookOf(name).label);
    return labels.length > 0 ? t(words, { count: labels.length, targets: labels.join(t('comma')) }) : undefined;
  }

  return { isUnready, warningOf };
}

/** Gives the function to call once a form's routing is saved. */
export function useWarnOfUnready() {
  const { warningOf } = useUnready();
  return ({ channels, fallback, steps }: Pick<Routing, 'channels' | 'fallback' | 'steps'>) => {
    const warning = warningOf([...channels, ...fallback, ...steps.flatMap((step) => step.channels)], 'savedNotReady');
    if (warning) toast(warning, 'warning');
  };
}

/** Everything that a list of channels may name. What is `chosen` stays on offer after it is deleted, to be unticked. */
function useTargetChoices(chosen: string[]) {
  const t = useChannelWords();
  const channels = useChannels().data ?? [];
  const instances = useInstances().data ?? [];
  const lookOf = useTargetLook();

  const offered = channels
    .filter(({ state }) => state !== 'unavailable')
    .flatMap(({ type, setup, state, count }) => {
      const byCode = instances.filter((instance) => instance.type === type).map(({ code }) => `${type}:${code}`);
      // A lone instance is the default, which the bare name reaches.
      const values = [type, ...byCode.filter((value) => count > 1 || chosen.includes(value))];
      return values.map((value) => ({ value, isSetUp: state === 'ready' || setup === 'devices' }));
    });
  const gone = chosen.filter((name) => !offered.some(({ value }) => value === name));

  return [...offered, ...gone.map((value) => ({ value, isSetUp: false }))].map((choice) => {
    const { label, icon, channel } = lookOf(choice.value);
    const meansDefault = channel?.type === choice.value && channel.setup === 'instances' && channel.count > 1;
    return { ...choice, icon, label: meansDefault ? t('defaultOf', { channel: label }) : label };
  });
}

/** Offers at first only what is set up or chosen. `showAll` is there while some are hidden. */
export function useOfferedTargets(chosen: string[]) {
  const [showsAll, setShowsAll] = useState(false);
  const choices = useTargetChoices(chosen);
  const { isUnready, warningOf } = useUnready();
  const offered = choices.filter(({ value, isSetUp }) => showsAll || isSetUp || chosen.includes(value));
  return {
    offered: offered.map((choice) => ({ ...choice, isUnready: isUnready(choice.value) })),
    warning: warningOf(chosen, 'notReady'),
    showAll: offered.length < choices.length ? () => setShowsAll(true) : undefined,
  };
}
