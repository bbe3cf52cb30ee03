import { type Device, ringDevice } from '@multipush/contract/devices';
import { useRouteMutation } from '../api/queries.ts';
import { useCountdown } from '../forms/use-countdown.ts';
import { useErrorText } from '../i18n/errors.ts';
import { useExplanation } from '../i18n/reasons.ts';
import type { Tone } from '../theme.ts';
import { usePushWords } from './words.ts';

/** The server gives a push service 15 seconds. */
const TIMEOUT_MS = 20_000;
const SECONDS_FOR_REPORT = 20;

export const canRing = ({ pushProvider, enabled }: Device) => pushProvider !== null && enabled;

export interface RingStatus {
  tone: Tone;
  text: string;
}

/** Sends a device a test push, and follows it until the device reports having shown it. */
export function useRing(device: Device) {
  const t = usePushWords();
  const errorText = useErrorText();
  const explain = useExplanation();
  const wait = useCountdown();
  const { data, error, isPending, mutate } = useRouteMutation(ringDevice, {
    refreshes: ['devices'],
    timeoutMs: TIMEOUT_MS,
    onSuccess: () => wait.start(SECONDS_FOR_REPORT),
  });

  function describe(): RingStatus | undefined {
    if (!canRing(device)) {
      const why = device.pushObstacle ?? (device.pushProvider && 'unregistered');
      return why ? { tone: why === 'undetermined' ? 'accent' : 'warning', text: t(why) } : undefined;
    }
    if (error) return { tone: 'danger', text: errorText(error) };
    // A device that was unregistered and can ring has registered again since.
    if (!data || data.result === 'unregistered') return undefined;
    if (data.result !== 'accepted') {
      const why = explain(data.reason, data.error);
      return { tone: 'warning', text: [t(data.result), why?.text, why?.detail].filter(Boolean).join('\n') };
    }
    if (device.shownTestId === data.id) return { tone: 'success', text: t('shown') };
    if (wait.secondsLeft > 0) return { tone: 'neutral', text: t('waiting') };
    return { tone: 'warning', text: t(device.platform === 'web' ? 'noReport' : 'noReportFromApp') };
  }

  return { ring: () => mutate({ params: { id: device.id } }), isRinging: isPending, status: describe() };
}
