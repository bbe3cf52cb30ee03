import { AlertGroup, type Alert } from '@multipush/contract/dialects/hooks';
import { memberOf } from '../../alerts/members.ts';
import type { Describe } from '../shared/dialect.ts';
import { picturesAt } from '../shared/files.ts';
import { SHORTENED } from '../shared/fit.ts';
import { bold, fact, inRow, link, list, paragraph, plain } from '../shared/html.ts';
import { worstOf } from '../shared/severity.ts';
import { ownMessage, ownTitle, seriesOf } from './grafana.ts';
import { checkGroupSize } from './group-size.ts';
import { describeJson } from './json.ts';
import { NO_ALARM } from './no-alarm.ts';

type Labels = Alert['labels'];

const SHOWN_IN_FULL = 10;
const SHOWN_AT_ALL = 200;

const isFiring = ({ status }: Alert) => status !== 'resolved';

/** Names in double underscores are Grafana's own bookkeeping. */
const shown = (labels: Labels = {}) => Object.entries(labels).filter(([name]) => !name.startsWith('__'));

const asPairs = (labels: ReturnType<typeof shown>) => labels.map(([name, value = '']) => `${name}=${value}`).join(', ');

const ownLabels = ({ labels }: Alert, common: Labels = {}) =>
  asPairs(shown(labels).filter(([name]) => !Object.hasOwn(common, name)));

function timeOf(written = '') {
  const time = new Date(written);
  // Go writes a time that is not set as the year 1.
  return time.getTime() > 0 ? `${time.toISOString().slice(0, 16).replace('T', ' ')} UTC` : undefined;
}

function inFull(alert: Alert, common: Labels, state: string) {
  const { summary, description, message, runbook_url: runbook, ...notes } = alert.annotations ?? {};
  return paragraph(
    bold(plain([state, summary].filter(Boolean).join(': '))),
    plain(description),
    plain(message),
    plain(
      shown(notes)
        .map(([name, note = '']) => `${name}: ${note}`)
        .join('\n'),
    ),
    plain(ownLabels(alert, common)),
    plain(seriesOf(alert).join('\n')),
    fact('Values', asPairs(shown(alert.values))),
    fact('Started', timeOf(alert.startsAt)),
    isFiring(alert) ? '' : fact('Ended', timeOf(alert.endsAt)),
    inRow([
      link('Runbook', runbook) || fact('Runbook', runbook),
      link('Dashboard', alert.panelURL ?? alert.dashboardURL),
      link('Graph', alert.imageURL),
      link('Source', alert.generatorURL),
      isFiring(alert) ? link('Silence', alert.silenceURL) : '',
    ]),
  );
}

const inBrief = (alert: Alert, common: Labels, state: string) =>
  inRow([state, plain(alert.annotations?.summary), plain(ownLabels(alert, common)), ...seriesOf(alert).map(plain)]);

function contentOf(group: AlertGroup, firing: Alert[], resolved: Alert[]) {
  const { commonLabels, truncatedAlerts = 0 } = group;
  const alerts = [...firing, ...resolved];
  const stateOf = (alert: Alert) => (firing.length > 0 && !isFiring(alert) ? 'Resolved' : '');
  const counts = Object.entries({ firing, resolved }).map(([state, { length }]) =>
    length ? `${length} ${state}` : '',
  );
  const unshown = Math.max(0, alerts.length - SHOWN_AT_ALL) + truncatedAlerts;
  return [
    paragraph(plain(ownMessage(group))),
    alerts.length > 1 ? paragraph(inRow(counts)) : '',
    ...alerts.slice(0, SHOWN_IN_FULL).map((alert) => inFull(alert, commonLabels, stateOf(alert))),
    list(alerts.slice(SHOWN_IN_FULL, SHOWN_AT_ALL).map((alert) => inBrief(alert, commonLabels, stateOf(alert)))),
    unshown > 0 ? paragraph(`${SHORTENED}: ${unshown} more not shown]`) : '',
  ].join('');
}

/** Grafana names every rule's lack of data `DatasourceNoData`, and tells the rule in a label of its own. */
const nameOf = ({ labels }: Alert) => [...new Set([labels?.alertname, labels?.rulename])].filter(Boolean).join(' for ');

/** It holds no count, since another title would ring when one alert of many resolves. */
function subjectOf({ groupLabels, commonLabels, alerts = [] }: AlertGroup) {
  const names = [...new Set(alerts.map(nameOf).filter(Boolean))].sort();
  const what = names.length > 3 ? `${names.slice(0, 2).join(', ')} and others` : names.join(', ') || 'alert';
  const grouping = shown(groupLabels).map(([name, value]) =>
    name === 'alertname' || name === 'rulename' ? '' : value,
  );
  const where = [...new Set([commonLabels?.instance, ...grouping])].filter(Boolean).join(', ');
  return where ? `${what} (${where})` : what;
}

const worstIn = (alerts: Alert[]) => worstOf(alerts.map(({ labels }) => labels?.severity));

/** These come first, with the group's own, since a message has room for only so many params. */
const ROUTING_LABELS = [
  'alertname',
  'severity',
  'team',
  'env',
  'environment',
  'service',
  'cluster',
  'namespace',
  'job',
];

/** The labels that all these alerts share, for rules to match. Of several severities, the worst stands. */
function paramsOf({ groupLabels = {}, commonLabels }: AlertGroup, alerts: Alert[]) {
  const shared = shown(alerts[0]?.labels).filter(([name, value]) =>
    alerts.every(({ labels }) => labels?.[name] === value),
  );
  const worst = worstIn(alerts)?.severity;
  const all = shown({ ...commonLabels, ...Object.fromEntries(shared), ...(worst && { severity: worst }) });
  const rankOf = (name: string) => (ROUTING_LABELS.includes(name) || Object.hasOwn(groupLabels, name) ? 0 : 1);
  return Object.fromEntries(all.sort(([a], [b]) => rankOf(a) - rankOf(b)));
}

/** For Alertmanager and for Grafana. */
export const describeAlertGroup: Describe = (payload) => {
  checkGroupSize(payload);
  const group = AlertGroup.safeParse(payload).data;
  if (!group?.alerts?.length) return describeJson(payload);

  const alerts = group.alerts.map((alert) => ({ ...alert, status: alert.status ?? group.status }));
  const { firing = [], resolved = [] } = Object.groupBy(alerts, (alert) => (isFiring(alert) ? 'firing' : 'resolved'));
  const first = firing[0] ?? resolved[0];
  const state = firing.length > 0 ? 'Firing' : 'Resolved';
  const subject = ownTitle(group) ?? subjectOf(group);
  const links = [first?.panelURL, first?.dashboardURL, first?.generatorURL, group.externalURL];
  return {
    title: new RegExp(`^\\W*${state}\\b`, 'i').test(subject) ? subject : `${state}: ${subject}`,
    content: contentOf(group, firing, resolved),
    contentType: 'html',
    url: links.find((url) => url?.startsWith('http')),
    params: paramsOf(group, firing.length > 0 ? firing : resolved),
    attachments: picturesAt(...[...firing, ...resolved].slice(0, SHOWN_IN_FULL).map(({ imageURL }) => imageURL)),
    ...(firing.length > 0 ? { priority: worstIn(firing)?.priority } : NO_ALARM),
    key: `alerts:${group.groupKey ?? subject}`,
    members: firing.map(({ fingerprint, labels = {}, startsAt = '' }) =>
      memberOf(fingerprint ?? JSON.stringify(labels), Date.parse(startsAt)),
    ),
  };
};
