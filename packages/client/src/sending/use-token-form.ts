import { createToken, NewToken, type SendToken, updateToken } from '@multipush/contract/tokens';
import { useRouteMutation } from '../api/queries.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { useInboxWords } from '../inbox/words.ts';
import { escalationOf, Routing, routingOf } from './routing.ts';
import { useTokenWords } from './token-words.ts';
import { useTargetsText } from './use-timeline.ts';

const TokenValues = Routing.safeExtend({ name: NewToken.shape.name });

/** Edits a token's name and defaults, or makes a new token. */
export function useTokenForm(token?: SendToken) {
  const form = useSchemaForm(TokenValues, { defaultValues: { name: token?.name ?? '', ...routingOf(token) } });
  const create = useRouteMutation(createToken, { refreshes: ['tokens'] });
  const update = useRouteMutation(updateToken, { refreshes: ['tokens'] });

  /** Makes the submit handler. */
  const save = (onSaved: (saved: SendToken) => void) =>
    form.submit(async (values) => {
      const body = {
        name: values.name,
        defaultChannels: values.channels,
        defaultPriority: values.priority,
        defaultFallback: values.fallback,
        defaultEscalate: escalationOf(values),
      };
      onSaved(await (token ? update.mutateAsync({ params: { id: token.id }, body }) : create.mutateAsync({ body })));
    });

  return { form, save };
}

/** A token's defaults as short phrases, such as `Falls back to SMS`. */
export function useTokenSummary(token: SendToken) {
  const t = useTokenWords();
  const priorityText = useInboxWords();
  const targetsText = useTargetsText();
  const { channels, priority, fallback, escalateTo, escalateMinutes: minutes } = routingOf(token);
  return [
    t('sendsTo', { target: targetsText(channels.length > 0 ? channels : ['app']) }),
    priority !== 'normal' && t('withPriority', { priority: priorityText(priority) }),
    fallback.length > 0 && t('fallsBack', { target: targetsText(fallback) }),
    escalateTo.length > 0 && t('escalates', { target: targetsText(escalateTo), minutes }),
  ].filter((phrase) => phrase !== false);
}
