// What Grafana adds to Alertmanager's payload. Its default title and message only repeat the alerts, so they are left
// out. Whatever else they say, someone wrote.
import type { Alert, AlertGroup } from '@multipush/contract/dialects/hooks';

const STOCK_STATE = /^\[(?:FIRING:\d+(?:, RESOLVED:\d+)?|RESOLVED)\]/;

const wordsIn = (text = '') => text.match(/[^\s()]+/g) ?? [];

export function ownTitle({ title = '', groupLabels, commonLabels }: AlertGroup): string | undefined {
  const labels = new Set(Object.values({ ...groupLabels, ...commonLabels }).flatMap((value) => wordsIn(value)));
  const isStock = STOCK_STATE.test(title) && wordsIn(title.replace(STOCK_STATE, '')).every((word) => labels.has(word));
  // With a count in it, the title would change, and so ring, when one alert of many resolves.
  return isStock ? undefined : title.trim().replace(/^\[(FIRING):\d+(?:, RESOLVED:\d+)?\]/, '[$1]') || undefined;
}

const STOCK_START = /^\s*\*\*(?:Firing|Resolved)\*\*\s+(?:Value|Labels):/;
const STOCK_LINE =
  /^(?:\*\*(?:Firing|Resolved)\*\*|Labels:|Annotations:|Value: (?:\[.*\]|(?:[^=]+=[\w.+-]+(?:, |$))+)|(?:Source|Silence|Dashboard|Panel): \S+)?$/;

export function ownMessage({ message = '', alerts = [] }: AlertGroup): string {
  if (!STOCK_START.test(message)) return message.trim();
  const linesOf = (text: string) => text.split('\n').map((line) => line.trim());
  const pairs = alerts.flatMap(({ labels = {}, annotations = {} }) =>
    [labels, annotations].flatMap((set) => Object.entries(set)),
  );
  const listed = new Set(pairs.flatMap(([name, value = '']) => linesOf(`- ${name} = ${value}`)));
  return linesOf(message)
    .filter((line) => !listed.has(line) && !STOCK_LINE.test(line))
    .join('\n');
}

const SERIES = /^\[ (?:var='[^']*' )?(?:metric='(.{0,500}?)' )?labels=\{(.{0,2000})\} (?:type='\w*' )?value=(\S+) \]$/;
const MAX_SERIES = 50;

/** The series in `valueString` that the alert's labels and values do not tell, as with a classic condition. */
export function seriesOf({ valueString, labels = {}, values = {} }: Alert): string[] {
  const known = new Set(Object.entries(labels).map(([name, value = '']) => `${name}=${value}`));
  const hasValues = Object.keys(values).length > 0;
  const all = valueString?.trim().split(/(?<= \]), (?=\[ )/) ?? [];
  const lines = all.slice(0, MAX_SERIES).flatMap((series) => {
    const [, metric = '', pairs = '', value] = SERIES.exec(series) ?? [];
    if (!value) return series;
    const others = pairs
      .split(', ')
      .filter((pair) => !known.has(pair))
      .join(', ');
    const name = metric && others ? `${metric} (${others})` : metric || others;
    return name || !hasValues ? `${name || 'Value'}: ${value}` : [];
  });
  return all.length > MAX_SERIES ? [...lines, `and ${all.length - MAX_SERIES} more`] : lines;
}
