import type { Priority } from '@multipush/contract/message';

/** From the worst down. Any other severity leaves the priority to the token. */
const SEVERITIES: [Priority, RegExp][] = [
  ['urgent', /^(critical|crit|fatal|emergency|disaster|page)$/i],
  ['high', /^(error|high|major)$/i],
];

export function worstOf(severities: (string | undefined)[]) {
  for (const [priority, words] of SEVERITIES) {
    const severity = severities.find((each = '') => words.test(each));
    if (severity) return { severity, priority };
  }
}
