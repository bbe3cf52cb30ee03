import { type Question, type QuestionState, stateOfQuestion } from '@multipush/contract/actions';
import { useSyncExternalStore } from 'react';
import type { Tone } from '../theme.ts';
import { useQuestionWords } from './words.ts';

const tones: Record<QuestionState, Tone> = { open: 'accent', answered: 'success', expired: 'neutral' };

function everySecond(onTick: () => void) {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}
const never = () => () => {};

/** Renders again when the question expires. */
export function useQuestionState(question: Question) {
  const watch = question.expiresAt && !question.answer ? everySecond : never;
  const state = useSyncExternalStore(watch, () => stateOfQuestion(question, Date.now()));
  return { state, tone: tones[state], label: useQuestionWords()(state) };
}
