import type { PostStatus } from '@multipush/contract/posts';
import type { Topic, TopicStatus, Visibility } from '@multipush/contract/topics';
import type { Tone } from '../theme.ts';
import { useOwnerWords } from './owner-words.ts';
import { useTopicWords } from './words.ts';

export const topicTones: Record<TopicStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  suspended: 'danger',
};

export const postTones: Record<PostStatus, Tone> = {
  scheduled: 'warning',
  sending: 'accent',
  sent: 'success',
  cancelled: 'neutral',
  stopped: 'danger',
};

/** What stands in the topic's way and what to do about it, if anything does. */
export function useTopicNotice(topic: Topic): { text: string; tone: Tone } | undefined {
  const { status, edit, reason, isOwner } = topic;
  const t = useTopicWords();
  const owner = useOwnerWords();
  const values = { reason: reason ?? '' };
  if (!topic.isOwnerActive) return { text: t('inactiveNotice'), tone: 'warning' };
  if (status === 'approved') {
    return edit ? { text: owner(`${edit.status}EditNotice`, values), tone: topicTones[edit.status] } : undefined;
  }
  if (isOwner) return { text: owner(`${status}Notice`, values), tone: topicTones[status] };
  return { text: t(status === 'suspended' ? 'suspendedNotice' : 'pausedNotice'), tone: 'warning' };
}

/** What saving the editor with this visibility leads to. */
export function useVisibilityHint(visibility: Visibility, topic?: Topic) {
  const t = useOwnerWords();
  const isChange = topic !== undefined && topic.visibility !== visibility;
  const hint = t(isChange ? `${visibility}ChangeHint` : `${visibility}Hint`);
  return visibility === 'private' && topic?.wasListed ? `${hint} ${t('stillReviewedHint')}` : hint;
}
