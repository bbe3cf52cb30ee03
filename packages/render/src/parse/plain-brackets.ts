import type { StateInline } from 'markdown-it';

const lastLabelEnds = new WeakMap<StateInline, number>();

function lastLabelEnd(state: StateInline) {
  const end = lastLabelEnds.get(state) ?? state.src.lastIndexOf('](', state.src.lastIndexOf(')'));
  lastLabelEnds.set(state, end);
  return end;
}

/** A log is full of brackets. Where no link can end, this spares each of them the search for one. */
export function plainBrackets(state: StateInline, silent: boolean) {
  if (state.src[state.pos] !== '[' || state.env.references || state.pos < lastLabelEnd(state)) return false;
  if (!silent) state.pending += '[';
  state.pos++;
  return true;
}
