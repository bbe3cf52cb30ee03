import { limits } from '@multipush/contract/limits';
import { useFieldArray, useFormContext } from 'react-hook-form';
import type { Routing } from '../sending/routing.ts';
import { useActingTeam } from '../teams/acting.ts';
import { RING_THEN_TEXT, rowAfter, stepRowsOf } from './ladder.ts';

/** Edits the `steps` of the form that it is in. */
export function useLadder() {
  const team = useActingTeam();
  const { control, getValues } = useFormContext<Routing>();
  const { fields: rows, append, remove, replace } = useFieldArray({ control, name: 'steps' });
  return {
    control,
    rows,
    team,
    canAdd: rows.length < limits.escalationSteps,
    add: () => append({ ...rowAfter(getValues('steps').at(-1)), to: team && 'oncall' }, { shouldFocus: false }),
    remove: (index: number) => remove(index),
    applyPreset: () => replace(stepRowsOf(RING_THEN_TEXT)),
  };
}
