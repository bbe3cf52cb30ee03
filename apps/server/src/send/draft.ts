import { asksQuestion } from '@multipush/contract/actions';
import { limits } from '@multipush/contract/limits';
import { stepsOf } from '@multipush/contract/message';
import type { SendRequest } from '@multipush/contract/send';
import { singleLine } from '@multipush/contract/text';
import { clip, titleOf } from '@multipush/render';
import type { AppliedRule } from '../alerts/alert.ts';
import type { Channels } from '../channels/registry.ts';
import { linkedFile, type FileHandle } from '../files/handles.ts';
import { ApiError, invalidField } from '../http/api-error.ts';

/** A request that has passed every check that needs no database. */
export type Draft = SendRequest & {
  title: string;
  content: string;
  members?: string[];
  files?: FileHandle[];
  rule?: AppliedRule;
  /** It goes only to the targets that its alert paged. */
  followsAlert?: true;
};

/** Requires a title or a content, and takes a missing title from the first line. */
export function withTitle<Request extends Pick<SendRequest, 'title' | 'content' | 'contentType'>>(request: Request) {
  const { content = '', contentType } = request;
  const title =
    request.title ||
    singleLine(titleOf({ content, contentType }, limits.title)) ||
    // A body of nothing but markup, such as one image, is still a message.
    clip(singleLine(content), { max: limits.title, unit: 'characters' });
  if (!title) throw new ApiError('empty_message');
  return { ...request, title, content };
}

/** A message of nothing but files takes its title from their names. */
function withFiles(request: SendRequest, uploaded: FileHandle[] = []) {
  const files = [...uploaded, ...(request.attachments ?? []).map(linkedFile)];
  const names = clip(files.map(({ name }) => name).join(', '), { max: limits.title, unit: 'characters' });
  return { ...request, files, title: request.title || (request.content?.trim() ? undefined : names) };
}

export function toDraft(channels: Channels, request: SendRequest, files?: FileHandle[]): Draft {
  channels.checkTargetNames(
    request.channels,
    request.fallback,
    ...stepsOf(request.escalate).map((step) => step.channels),
  );
  if (request.resolved && !request.key) throw invalidField('resolved', 'needs the key of the alert that is over');
  if ((request.answerTo || request.answerWithinSeconds) && !asksQuestion(request))
    throw invalidField(
      request.answerTo ? 'answerTo' : 'answerWithinSeconds',
      'needs allowReply, or a button with an id',
    );
  return withTitle(files || request.attachments ? withFiles(request, files) : request);
}
