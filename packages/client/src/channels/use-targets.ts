import { splitTargetName } from '@multipush/contract/message';
import { useState } from 'react';
import { useLocalized } from '../i18n/words.ts';
import { useChannels } from './use-channels.ts';
import { useInstances } from './use-instances.ts';
import { useChannelWords } from './words.ts';

/** A delivery, or a name such as `webhook:db`. */
export type TargetLike = string | { channel: string; instanceCode?: string | null };

/** Gives a target's label, such as `Webhook · db`, and its channel's icon. */
export function useTargetLook() {
  const channels = useChannels().data;
  const localized = useLocalized();
  return (target: TargetLike) => {
    const { channel: type, instanceCode } = typeof target === 'string' ? splitTargetName(target) : target;
    const channel = channels?.find((candidate) => candidate.type === type);
    const name = channel ? localized(channel.name) : type;
    return { label: instanceCode ? `${name} · ${instanceCode}` : name, icon: channel?.icon, channel };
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
      return values.map((value) => ({ value, isReady: state === 'ready' || setup === 'devices' }));
    });
  const gone = chosen.filter((name) => !offered.some(({ value }) => value === name));

  return [...offered, ...gone.map((value) => ({ value, isReady: false }))].map((choice) => {
    const { label, icon, channel } = lookOf(choice.value);
    const meansDefault = channel?.type === choice.value && channel.setup === 'instances' && channel.count > 1;
    return { ...choice, icon, label: meansDefault ? t('defaultOf', { channel: label }) : label };
  });
}

/** Offers at first only what is ready or chosen. `showAll` is there while some are hidden. */
export function useOfferedTargets(chosen: string[]) {
  const [showsAll, setShowsAll] = useState(false);
  const choices = useTargetChoices(chosen);
  const offered = choices.filter(({ value, isReady }) => showsAll || isReady || chosen.includes(value));
  return { offered, showAll: offered.length < choices.length ? () => setShowsAll(true) : undefined };
}
