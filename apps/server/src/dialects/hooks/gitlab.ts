import { GitLabEvent } from '@multipush/contract/dialects/hooks';
import { fact, list, paragraph, plain } from '../shared/html.ts';
import { deploymentTitle, inWords, onBranch, runAt, runTitle, type Story } from './outcome.ts';

const commitOf = (event: GitLabEvent) => plain(event.commit_title ?? event.commit?.message?.split('\n', 1)[0]);

const pageOf = ({ project }: GitLabEvent, kind: string, id?: string) =>
  project?.web_url && id && `${project.web_url}/-/${kind}/${id}`;

function pipeline(event: GitLabEvent): Story {
  const { id, ref, status, url } = event.object_attributes ?? {};
  const failures = (event.builds ?? [])
    .filter((job) => job.status === 'failed')
    .map(({ name = 'A job', failure_reason: reason }) =>
      plain(`${name} failed${reason ? `: ${inWords(reason)}` : ''}`),
    );
  return {
    title: runTitle('Pipeline', status, ref),
    content: paragraph(commitOf(event)) + list(failures),
    url: url ?? pageOf(event, 'pipelines', id),
    ...runAt(status, id && `gitlab-pipeline:${id}`),
  };
}

function job(event: GitLabEvent): Story {
  const { build_id: id, build_name: name = '', build_status: status, build_failure_reason: reason } = event;
  return {
    title: runTitle(`Job ${name}`, status, event.ref),
    // A job that has not failed has the reason `unknown_failure`.
    content: paragraph(commitOf(event), status === 'failed' ? fact('Reason', inWords(reason)) : ''),
    url: pageOf(event, 'jobs', id),
    ...runAt(status, id && `gitlab-job:${id}`),
  };
}

function deployment(event: GitLabEvent): Story {
  const { deployment_id: id, environment, status } = event;
  return {
    title: deploymentTitle(environment, status),
    content: paragraph(commitOf(event), fact('Ref', event.ref)),
    url: event.deployable_url,
    ...runAt(status, id && `gitlab-deployment:${id}`),
  };
}

function anyEvent({ object_kind: kind, object_attributes: subject = {}, ref, project }: GitLabEvent): Story {
  const done = subject.action?.replace(/^(open|reopen|clos|merg|updat|creat|delet)e?$/, '$1ed') ?? subject.state;
  const words = [inWords(kind), subject.iid, done].filter(Boolean).join(' ');
  return {
    title: words + onBranch(ref) + (subject.title ? `: ${subject.title}` : ''),
    url: subject.url ?? project?.web_url,
  };
}

const TELLERS = new Map(Object.entries({ pipeline, build: job, deployment }));

/** Gives nothing for a payload that is not GitLab's, and no content where a list of its fields serves best. */
export function tellGitLabEvent(payload: Record<string, unknown>): Story | undefined {
  if (typeof payload.object_kind !== 'string') return undefined;
  const event = GitLabEvent.parse(payload);
  const place = event.project?.path_with_namespace ?? event.project_name;
  if (!place) return undefined;
  const story = (TELLERS.get(payload.object_kind) ?? anyEvent)(event);
  return { ...story, title: `[${place}] ${story.title}`, params: { by: event.user?.username ?? event.user_username } };
}
