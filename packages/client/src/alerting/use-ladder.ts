import { limits } from '@multipush/contract/limits';
import { useFieldArray, useFormContext } from 'react-hook-form';
import type { Routing } from '../sending/routing.ts';
import { RING_THEN_TEXT, rowAfter, stepRowsOf } from './ladder.ts';

/** Edits the `steps` of the form that it is in. */
export function useLadder() {
  const { control, getValues } = useFormContext<Routing>();
  const { fields: rows, append, remove, replace } = useFieldArray({ control, name: 'steps' });
  return {
    control,
    rows,
    canAdd: rows.length < limits.escalationSteps,
    add: () => append(rowAfter(getValues('steps').at(-1)), { shouldFocus: false }),
    remove: (index: number) => remove(index),
    applyPreset: () => replace(stepRowsOf(RING_THEN_TEXT)),
  };
}
