import { publishPost } from '@multipush/contract/posts';
import { curlFor } from '@multipush/contract/samples';
import { sendMessage } from '@multipush/contract/send';
import { getTopicToken, issueTopicToken, revokeTopicToken } from '@multipush/contract/topics';
import { useRouteMutation, useRouteQuery } from '../api/queries.ts';
import { useDestructive, useOutcome } from '../forms/actions.ts';
import { useHintWithScheduled } from '../sending/use-scheduled.ts';
import { maskedToken } from '../sending/use-tokens.ts';
import { usePublicUrl } from '../server/use-server-info.ts';
import { useOwnerWords } from './owner-words.ts';

const SAMPLE = { title: 'Daily briefing', content: '**Three things** to know' };

/** The query's data is null without a token. Otherwise `shown` has it masked, and `toCopy` whole. */
export function useTopicToken(id: string) {
  const t = useOwnerWords();
  const tell = useOutcome();
  const url = usePublicUrl();
  const request = { params: { id } };
  const withCurl = (token: string) => ({
    token,
    curl: curlFor({ url, token }, SAMPLE).replace(sendMessage.path, publishPost.path.replace(':id', id)),
  });

  const query = useRouteQuery('topics', getTopicToken, request, {
    gcTime: 0,
    select: ({ token }) =>
      token ? { shown: withCurl(maskedToken({ last4: token.slice(-4) })), toCopy: withCurl(token) } : null,
  });
  const issue = useRouteMutation(issueTopicToken, { refreshes: ['topics'] });
  const revoke = useRouteMutation(revokeTopicToken, { refreshes: ['topics'] });
  const message = useHintWithScheduled(t('tokenStopsHint'), ({ topicId, tokenId }) => topicId === id && tokenId);
  return {
    query,
    isIssuing: issue.isPending,
    create: () => tell(issue.mutateAsync(request)),
    replace: useDestructive({
      title: t('replaceTokenTitle'),
      message,
      confirmLabel: t('replace'),
      doneText: t('tokenReplaced'),
      act: () => issue.mutateAsync(request),
    }),
    revoke: useDestructive({
      title: t('revokeTokenTitle'),
      message,
      confirmLabel: t('revoke'),
      doneText: t('tokenRevoked'),
      act: () => revoke.mutateAsync(request),
    }),
  };
}
