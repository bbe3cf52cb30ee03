import type { ReplyOf, RequestOf, Route } from '@multipush/contract/route';
import { useRef } from 'react';
import { hasCode } from '../api/api-error.ts';
import { type Subject, useRouteMutation, type Variables } from '../api/queries.ts';
import { newIdempotencyKey } from '../api/use-at-most-once.ts';

type BodyOf<R extends Route> = RequestOf<R> extends { body: infer Body extends object } ? Body : never;

/** Those of `after` that differ from `before`. A list or an object counts as one field. */
export function changedFields<Fields extends object>(before: Fields, after: Fields) {
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Fields]),
  );
  return Object.fromEntries(changed) as Partial<Fields>;
}

interface Editable<Create extends Route, Update extends Route> {
  create: Create;
  update: Update;
  refreshes: Subject[];
  changesOf?: (before: BodyOf<Create>, after: BodyOf<Create>) => Partial<BodyOf<Create>>;
}

/**
 * Gives the function that saves an editor. An edit sends only the fields that differ from those it was `opened` with,
 * so it undoes nothing done elsewhere. Something new is made once, however often it is saved after a lost reply.
 */
export function useEditor<Create extends Route & { idempotent: true }, Update extends Route>({
  refreshes,
  changesOf = changedFields,
  ...routes
}: Editable<Create, Update>) {
  type Body = BodyOf<Create>;
  const creation = useRouteMutation(routes.create, { refreshes });
  const update = useRouteMutation(routes.update, { refreshes });
  const unsettled = useRef<{ key: string; drafts: Body[] }>(undefined);

  const edit = (id: string, before: Body, after: Body) =>
    update.mutateAsync({ params: { id }, body: changesOf(before, after) } as unknown as Variables<Update>);

  /** A conflict shows that an earlier draft got through. That one is then found by its key, and brought up to date. */
  async function create(key: string, wanted: Body, [body = wanted, ...earlier]: Body[]): Promise<ReplyOf<Update>> {
    try {
      const request = { headers: { 'idempotency-key': key }, body } as unknown as Variables<Create>;
      const made = (await creation.mutateAsync(request)) as ReplyOf<Update> & { id: string };
      return body === wanted ? made : await edit(made.id, body, wanted);
    } catch (error) {
      if (hasCode(error, 'idempotency_conflict') && earlier.length > 0) return create(key, wanted, earlier);
      throw error;
    }
  }

  return async function save(body: Body, opened?: { id: string; body: Body }) {
    if (opened) return edit(opened.id, opened.body, body);
    const { key, drafts } = (unsettled.current ??= { key: newIdempotencyKey(), drafts: [] as Body[] });
    drafts.unshift(body);
    const made = await create(key, body, drafts);
    unsettled.current = undefined;
    return made;
  };
}
