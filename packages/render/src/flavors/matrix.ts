import { escapeAngles } from '../escape-html.ts';
import { breakingUp } from '../text/signs.ts';
import type { Syntax } from '../text/syntax.ts';
import { telegram } from './telegram.ts';

/** Servers and apps from before `m.mentions` look for this word in the text. */
export const matrixText: Syntax = { defuse: breakingUp(/(?<![\w/])@(?=room\b)/gi) };

/** HTML, with its line breaks still written as newlines. */
export const matrix: Syntax = { ...telegram, ...matrixText, escape: escapeAngles };
