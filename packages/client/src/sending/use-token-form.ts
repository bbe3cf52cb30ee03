import { createToken, NewToken, type SendToken, updateToken } from '@multipush/contract/tokens';
import { useState } from 'react';
import type { z } from 'zod';
import { useWarnOfUnready } from '../channels/use-targets.ts';
import { useEditor } from '../forms/use-editor.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { escalationOf, Routing, routingOf } from './routing.ts';

const TokenValues = Routing.safeExtend({ name: NewToken.shape.name });

const bodyOf = (values: z.infer<typeof TokenValues>): NewToken => ({
  name: values.name,
  defaultChannels: values.channels,
  defaultPriority: values.priority,
  defaultFallback: values.fallback,
  defaultEscalate: escalationOf(values),
  defaultMustAcknowledge: values.mustAcknowledge,
});

/** Edits a token's name and defaults, or makes a new token. */
export function useTokenForm(token?: SendToken) {
  const [defaultValues] = useState({ name: token?.name ?? '', ...routingOf(token) });
  const form = useSchemaForm(TokenValues, { defaultValues });
  const store = useEditor({ create: createToken, update: updateToken, refreshes: ['tokens'] });
  const warnOfUnready = useWarnOfUnready();
  const opened = token && { id: token.id, body: bodyOf(defaultValues) };

  /** Makes the submit handler. */
  const save = (onSaved: (saved: SendToken) => void) =>
    form.submit((values) =>
      store(bodyOf(values), opened)
        .then(onSaved)
        .then(() => warnOfUnready(values)),
    );

  return { form, save };
}
