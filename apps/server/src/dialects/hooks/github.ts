import { ForgeEvent } from '@multipush/contract/dialects/hooks';
import { isRecord } from '../../http/decode.ts';
import type { Describe } from '../shared/dialect.ts';
import type { Incoming } from '../shared/fit.ts';
import { link, list, paragraph, plain } from '../shared/html.ts';
import { readHeader } from '../shared/read.ts';
import { describeJson, listFields } from './json.ts';
import { NO_ALARM } from './no-alarm.ts';

type Story = Omit<Incoming, 'contentType'>;

/** Gives nothing for an event that is not its kind. */
type Teller = (event: ForgeEvent & { name: string; actor: string }) => Story | undefined;

const MAX_COMMITS = 20;

const OUTCOMES = new Map([
  ['success', 'passed'],
  ['failure', 'failed'],
  ['synchronize', 'updated'],
  ['synchronized', 'updated'],
  // Gitea tells a review's verdict only by the event's name.
  ['pull_request_approved', 'approved'],
  ['pull_request_rejected', 'changes requested'],
]);

/** What every event repeats, and the API's own addresses. */
const BOILERPLATE =
  /^(action|repository|organization|sender|installation|enterprise|owner|user|node_id|(?!html|target)(\w+_)?url)$/;

const inWords = (word = '') => OUTCOMES.get(word) ?? word.replaceAll('_', ' ');

const ping: Teller = ({ name }) => (name === 'ping' ? { title: 'Webhook connected' } : undefined);

const push: Teller = ({ name, actor, ref = '', commits = [], total_commits: total, ...event }) => {
  const branch = ref.replace(/^refs\/heads\//, '').replace(/^refs\/tags\//, 'tag ');
  if (name === 'create' || name === 'delete')
    return { title: `${actor} ${name}d ${event.ref_type ?? 'ref'} ${branch}` };
  if (name !== 'push') return undefined;
  if (event.deleted === 'true') return { title: `${actor} deleted ${branch}` };

  const count = total || commits.length;
  const what = count > 0 ? `${count} ${count === 1 ? 'commit' : 'commits'} to ${branch}` : branch;
  const lines = commits
    .slice(0, MAX_COMMITS)
    .map(({ id = '', message = '', url }) => `${plain(message.split('\n', 1)[0])} ${link(id.slice(0, 7), url)}`);
  return {
    title: `${actor} ${event.forced === 'true' ? 'force-pushed' : 'pushed'} ${what}`,
    content: list(lines) + (count > lines.length ? paragraph(`and ${count - lines.length} more`) : ''),
    url: event.compare ?? event.compare_url,
  };
};

const conversation: Teller = ({ name, actor, action, issue, pull_request: pull, discussion, comment, review }) => {
  const thread = pull ?? issue ?? discussion;
  if (!thread) return undefined;
  const number = `#${thread.number ?? ''}`;

  function headline() {
    if (comment)
      return action === 'created' ? `${actor} commented on ${number}` : `Comment on ${number} ${inWords(action)}`;
    if (!pull) return `${issue ? 'Issue' : 'Discussion'} ${number} ${inWords(action)}`;
    if (action === 'closed' && pull.merged === 'true') return `PR ${number} merged`;
    return `PR ${number} ${OUTCOMES.get(name) ?? inWords(action === 'submitted' ? review?.state : action)}`;
  }

  const remark = comment ?? review;
  const text = remark?.body ?? remark?.content ?? (action === 'opened' || action === 'created' ? thread.body : '');
  return {
    title: `${headline()}: ${thread.title ?? ''}`,
    content: paragraph(plain(text)),
    url: remark?.html_url ?? thread.html_url,
  };
};

const build: Teller = ({ name, action, ...event }) => {
  const run = event.workflow_run ?? event.workflow_job ?? event.check_run;
  if (!run) return undefined;
  const { id, conclusion, head_branch: branch } = run;
  return {
    title: `${run.name ?? 'Workflow'} ${inWords(conclusion ?? action)}${branch ? ` on ${branch}` : ''}`,
    content: paragraph(plain(run.display_title)),
    url: run.html_url,
    // A run reports each of its stages. They share a row, and only its end or a wait for approval rings.
    key: id && `${name}:${id}`,
    ...(!conclusion && action !== 'waiting' && { ...NO_ALARM, priority: 'low' }),
  };
};

const release: Teller = ({ action, release }) =>
  release && {
    title: `Release ${release.tag_name ?? ''} ${inWords(action)}`,
    content: paragraph(plain(release.name)) + paragraph(plain(release.body)),
    url: release.html_url,
  };

const withoutBoilerplate = (payload: unknown): unknown =>
  JSON.parse(JSON.stringify(payload, (key, value: unknown) => (BOILERPLATE.test(key) ? undefined : value)));

/** For GitHub, and for Gitea and Forgejo, which send its headers too. */
export const describeForgeEvent: Describe = (payload, request) => {
  const name = readHeader(request, 'x-github-event') ?? readHeader(request, 'x-gitea-event');
  if (!name || !isRecord(payload)) return describeJson(payload);

  const event = ForgeEvent.parse(payload);
  const { repository, organization, sender, action } = event;
  const told = { ...event, name, actor: sender?.login ?? 'Someone' };
  const story = [ping, push, conversation, build, release].map((tell) => tell(told)).find(Boolean) ?? {
    title: `${inWords(name)} ${inWords(action)}`,
    content: listFields(withoutBoilerplate(payload)),
  };
  const place = repository?.full_name ?? organization?.login;
  return {
    ...story,
    title: place ? `[${place}] ${story.title}` : story.title,
    contentType: 'html',
    url: story.url ?? repository?.html_url,
    params: { by: sender?.login },
    deliveryId: readHeader(request, 'x-github-delivery'),
  };
};
