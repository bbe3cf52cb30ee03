// CommonMark hides every line like `[DOWN]: https://example.com/pay (503)`, as the definition of a link.
// Here such a line is one only if a link such as `[the page][DOWN]` uses it.
import type { Env, MarkdownIt, StateBlock } from 'markdown-it';
import { lineAt } from './html-lines.ts';

const DEFINITION = /^ {0,3}\[([^[\]\n]+)\]: +<?((?:https?:\/\/|mailto:|data:image\/)[^\s>]+)>?(?: +"([^"\n]*)")? *$/;
const USE = /\[([^[\]\n]*)\]\[\]|\]\[([^[\]\n]+)\]/g;

export function referencesIn(source: string, { utils }: MarkdownIt): Env['references'] {
  if (!source.includes(']: ') || !source.includes('][')) return undefined;
  const used = new Set([...source.matchAll(USE)].map(([, own, label]) => utils.normalizeReference(own ?? label ?? '')));
  const definitions = [...source.matchAll(new RegExp(DEFINITION, 'gm'))]
    .map(([, label = '', href = '', title = '']) => [utils.normalizeReference(label), { href, title }] as const)
    .filter(([label]) => used.has(label));
  return definitions.length > 0 ? Object.fromEntries(definitions) : undefined;
}

export function usedDefinition(state: StateBlock, line: number): boolean {
  const { references } = state.env;
  const [, label, href] = (references && DEFINITION.exec(lineAt(state, line))) ?? [];
  if (!label || references?.[state.md.utils.normalizeReference(label)]?.href !== href) return false;
  state.line = line + 1;
  return true;
}
