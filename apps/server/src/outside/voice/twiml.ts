// What Twilio says on a call.
import type { Language } from '@multipush/contract/text';
import { escapeHtml } from '@multipush/render';
import type { Call } from './voice-sender.ts';

const VOICES = { en: 'voice="Polly.Joanna" language="en-US"', zh: 'voice="Polly.Zhiyu" language="cmn-CN"' };
/** Someone who has just been woken misses the first. */
const READINGS = 3;

const PHRASES = {
  greeting: { en: 'This is Multipush.', zh: '这里是 Multipush。' },
  press: { en: 'Press 1 to acknowledge.', zh: '确认告警请按 1。' },
  acknowledged: { en: 'The alert is acknowledged. Goodbye.', zh: '告警已确认，再见。' },
  resolved: { en: 'The alert is already over. Goodbye.', zh: '告警已恢复，再见。' },
  outdated: {
    en: 'This call can no longer acknowledge the alert. Please open Multipush.',
    zh: '本次通话已无法确认该告警，请打开 Multipush 查看。',
  },
};

export type CallEnding = Exclude<keyof typeof PHRASES, 'greeting' | 'press'>;

/** The voice follows the text, since the English one skips Chinese. XML has no way to write U+FFFE or U+FFFF. */
const say = (text: string) =>
  `<Say ${VOICES[/\p{sc=Han}/u.test(text) ? 'zh' : 'en']}>${escapeHtml(text.replace(/[\ufffe\uffff]/g, ''))}</Say>`;

/** Silence, such as an answering machine's, is not reported. */
const untilKey = (url: string, speech: string) =>
  `<Gather numDigits="1" finishOnKey="" timeout="10" action="${escapeHtml(url)}">${speech}</Gather>`;

const response = (verbs: string) => `<?xml version="1.0" encoding="UTF-8"?><Response>${verbs}</Response>`;

export function callScript({ title, language, keypressUrl }: Call) {
  const reading = `${say(title)}${keypressUrl ? say(PHRASES.press[language]) : ''}<Pause length="1"/>`;
  const speech = say(PHRASES.greeting[language]) + reading.repeat(READINGS);
  return response(keypressUrl ? untilKey(keypressUrl, speech) : speech);
}

export const askAgainScript = (url: string, language: Language) =>
  response(untilKey(url, say(PHRASES.press[language])));

export const endingScript = (ending: CallEnding, language: Language) => response(say(PHRASES[ending][language]));
