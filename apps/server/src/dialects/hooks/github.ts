import { ForgeEvent } from '@multipush/contract/dialects/hooks';
import { isRecord } from '../../http/decode.ts';
import type { Describe } from '../shared/dialect.ts';
import { fact, link, list, paragraph, plain } from '../shared/html.ts';
import { readHeader } from '../shared/read.ts';
import { describeJson, listFields } from './json.ts';
import { deploymentTitle, inWords, outcomeIn, runAt, runTitle, type Story } from './outcome.ts';

type NamedEvent = ForgeEvent & { name: string; actor: string };

/** Gives nothing for an event that is not its kind. */
type Teller = (event: NamedEvent) => Story | undefined;

const MAX_COMMITS = 20;

/** Gitea tells a review's verdict only by the event's name. */
const VERDICTS = new Map([
  ['pull_request_approved', 'approved'],
  ['pull_request_rejected', 'changes requested'],
]);

/** What every event repeats, and the API's own addresses. */
const BOILERPLATE =
  /^(action|repository|organization|sender|installation|enterprise|owner|user|node_id|(?!html|target)(\w+_)?url)$/;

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
    return `PR ${number} ${VERDICTS.get(name) ?? inWords(action === 'submitted' ? review?.state : action)}`;
  }

  const remark = comment ?? review;
  const text = remark?.body ?? remark?.content ?? (action === 'opened' || action === 'created' ? thread.body : '');
  return {
    title: `${headline()}: ${thread.title ?? ''}`,
    content: paragraph(plain(text)),
    url: remark?.html_url ?? thread.html_url,
  };
};

const deployment: Teller = ({ name, action, deployment, deployment_status: status, workflow_run: run, ...event }) => {
  if (!name.startsWith('deployment')) return undefined;
  const environment = status?.environment ?? event.environment ?? deployment?.environment;
  const state = status?.state ?? (action === 'requested' ? 'review_requested' : action);
  return {
    title: deploymentTitle(environment, state),
    content: paragraph(
      plain(status?.description),
      fact('Workflow', run?.name),
      fact('Ref', deployment?.ref ?? run?.head_branch),
    ),
    url: status?.log_url ?? status?.target_url ?? run?.html_url,
    ...(status && runAt(state, deployment?.id && `deployment:${deployment.id}`)),
  };
};

const RUNS = ['workflow_run', 'workflow_job', 'check_run', 'check_suite'] as const;

const build: Teller = ({ name, action, ...event }) => {
  // Other events carry the run that caused them, whose state is not their news.
  const kind = RUNS.find((known) => known === name);
  const run = kind && event[kind];
  if (!run) return undefined;
  const { id, conclusion, head_branch: branch } = run;
  const subject = run.name ?? (name === 'check_suite' ? `${run.app?.name ?? 'All'} checks` : 'Workflow');
  const state = conclusion ?? (run.status === 'waiting' ? run.status : action);
  return {
    title: runTitle(subject, state, branch) + (conclusion && action === 'rerequested' ? ', rerun requested' : ''),
    content: paragraph(plain(run.display_title)),
    url: run.html_url,
    // A repository hears only a suite's ends, so under one key a second failure would be a silent repeat.
    ...runAt(state, id && name !== 'check_suite' ? `${name}:${id}` : undefined),
  };
};

const commitStatus: Teller = ({ name, context = 'Status', state, sha = '', branches = [], ...event }) => {
  if (name !== 'status') return undefined;
  const place = (branches.length === 1 && branches[0]?.name) || sha.slice(0, 7);
  return {
    title: runTitle(context, state, place),
    content: paragraph(plain(event.description)),
    url: event.target_url,
    ...runAt(state, `status:${sha}:${context}`),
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

function anyEvent({ name, action, alert, security_advisory: advisory }: NamedEvent, payload: unknown): Story {
  const own = withoutBoilerplate(payload);
  const finding = advisory ?? alert?.security_advisory ?? alert?.rule ?? alert;
  const words = [name, action, outcomeIn(own), finding?.severity && `(${finding.severity})`].filter(Boolean);
  const about =
    finding?.summary ?? finding?.description ?? alert?.affected_package_name ?? alert?.secret_type_display_name;
  return {
    title: [...new Set(words.map(inWords))].join(' ') + (about ? `: ${about}` : ''),
    content: listFields(own),
    url: alert?.html_url,
  };
}

/** For GitHub, and for Gitea and Forgejo, which send its headers too. */
export const describeForgeEvent: Describe = (payload, request) => {
  const name = readHeader(request, 'x-github-event') ?? readHeader(request, 'x-gitea-event');
  if (!name || !isRecord(payload)) return describeJson(payload);

  const event = ForgeEvent.parse(payload);
  const { repository, organization, sender } = event;
  const told = { ...event, name, actor: sender?.login ?? 'Someone' };
  const tellers = [ping, push, deployment, build, commitStatus, conversation, release];
  const story = tellers.map((tell) => tell(told)).find(Boolean) ?? anyEvent(told, payload);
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
