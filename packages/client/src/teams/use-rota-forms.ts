import { addOverride, NewOverride, NewRota, setRota } from '@multipush/contract/rota';
import type { Team } from '@multipush/contract/teams';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { useRouteMutation } from '../api/queries.ts';
import { useAtMostOnce } from '../api/use-at-most-once.ts';
import { decimalOf } from '../forms/decimal.ts';
import { changedFields } from '../forms/use-editor.ts';
import { useSchemaForm } from '../forms/use-schema-form.ts';
import { LOCAL_INPUT_FORMAT, localInputValue } from '../i18n/time.ts';
import { nameIn } from './use-rota.ts';

const WallTime = z.iso.datetime({ local: true });
const RotaValues = NewRota.extend({
  shiftDays: z.string().transform(decimalOf).pipe(NewRota.shape.shiftDays),
  startsAt: WallTime,
});
type RotaValues = z.input<typeof RotaValues>;

const DeviceTime = WallTime.transform((typed) => dayjs(typed).toISOString());
const OverrideValues = NewOverride.extend({ startsAt: DeviceTime, endsAt: DeviceTime }).refine(
  ({ startsAt, endsAt }) => endsAt > startsAt,
  { path: ['endsAt'], error: 'must be after the start' },
);

/** A new rota has everyone, a week each, from the last nine o'clock in the morning. */
function valuesOf({ rota, members }: Team): RotaValues {
  if (rota)
    return { ...rota, shiftDays: String(rota.shiftDays), startsAt: rota.startsAt.slice(0, LOCAL_INPUT_FORMAT.length) };
  return {
    userIds: members.map(({ userId }) => userId),
    shiftDays: '7',
    startsAt: localInputValue(dayjs().subtract(9, 'hour').hour(9).minute(0)),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

/** The rota as it now is, with only what was edited here. An order means nothing apart from the start that it counts from. */
function withEdits(team: Team, opened: RotaValues, typed: RotaValues) {
  const edits = changedFields(opened, typed);
  const order = (edits.userIds ?? edits.startsAt) && { userIds: typed.userIds, startsAt: typed.startsAt };
  const rota = RotaValues.parse(team.rota ? { ...valuesOf(team), ...edits, ...order } : typed);
  return { ...rota, userIds: rota.userIds.filter((id) => nameIn(team, id)) };
}

export function useRotaForm(team: Team) {
  const [opened] = useState(valuesOf(team));
  const form = useSchemaForm(RotaValues, { defaultValues: opened });
  const { mutateAsync } = useRouteMutation(setRota, { refreshes: ['teams'] });
  const { value, onChange } = useController({ control: form.control, name: 'userIds' }).field;
  // Someone may leave while the form is open.
  const userIds = value.filter((id) => nameIn(team, id));
  const without = (index: number) => userIds.filter((_, place) => place !== index);
  const isChanged = form.formState.isDirty || !team.rota;

  return {
    form,
    order: userIds.map((userId, index) => ({
      name: nameIn(team, userId),
      takeOff: () => onChange(without(index)),
      moveUp: () => onChange([...userIds.slice(0, index - 1), userId, ...without(index).slice(index - 1)]),
    })),
    others: team.members
      .filter(({ userId }) => !userIds.includes(userId))
      .map(({ userId, name }) => ({ userId, name, putOn: () => onChange([...userIds, userId]) })),
    save: (onSaved: () => void) =>
      form.submit(async () => {
        if (isChanged) await mutateAsync({ params: { id: team.id }, body: withEdits(team, opened, form.getValues()) });
        onSaved();
      }),
  };
}

export function useOverrideForm({ id, onCall, members }: Team, onSaved: () => void) {
  const once = useAtMostOnce();
  const defaultValues = {
    userId: onCall?.nextUserId ?? members[0]?.userId,
    startsAt: localInputValue(dayjs()),
    endsAt: localInputValue(dayjs().add(1, 'day')),
  };
  const form = useSchemaForm(OverrideValues, { defaultValues });
  const { mutateAsync } = useRouteMutation(addOverride, { refreshes: ['teams'] });
  const save = form.submit((body) =>
    once(body, (headers) => mutateAsync({ params: { id }, headers, body })).then(onSaved),
  );
  return { form, save };
}
