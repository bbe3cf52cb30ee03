import { createToken, NewToken, type SendToken, updateToken } from '@multipush/contract/tokens';
import { useRouteMutation } from '../api/queries.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { escalationOf, Routing, routingOf } from './routing.ts';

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
