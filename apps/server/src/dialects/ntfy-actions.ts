import { actionLimits, NewAction } from '@multipush/contract/actions';
import { NtfyActions, type NtfyAction } from '@multipush/contract/dialects/ntfy';
import { limits } from '@multipush/contract/limits';
import { clip } from '@multipush/render';
import { jsonOrText } from './shared/read.ts';

/** An optional `name=`, a value that is in double quotes, in single quotes or bare, and what ends it. */
const FIELD = /\s*(?:([\w.-]+)\s*=\s*)?(?:"((?:\\"|[^"])*)"\s*|'((?:\\'|[^'])*)'\s*|([^,;]*))([,;]|$)/gy;
/** Room for three full buttons. An unclosed quote makes reading take the square of the length. */
const LONGEST_SHORT_FORM = 8192;

/** As in `view, Open, https://example.com; http, "Yes, restart", url=https://…, headers.X-Key=1`. */
function readShortForm(text: string) {
  const actions: object[] = [];
  let fields = new Map<string, string>();
  let headers = new Map<string, string>();
  for (const [, name, inDouble, inSingle, bare = '', end] of text.slice(0, LONGEST_SHORT_FORM).matchAll(FIELD)) {
    const value = inDouble?.replaceAll('\\"', '"') ?? inSingle?.replaceAll("\\'", "'") ?? bare.trim();
    const third = fields.get('action')?.toLowerCase() === 'copy' ? 'value' : 'url';
    const field = name?.toLowerCase() ?? ['action', 'label', third].find((each) => !fields.has(each));
    if (name && field?.startsWith('headers.')) headers.set(name.slice('headers.'.length), value);
    else if (field && value) fields.set(field, value);
    if (end === ',') continue;
    if (fields.size > 0) actions.push({ ...Object.fromEntries(fields), headers: Object.fromEntries(headers) });
    [fields, headers] = [new Map(), new Map()];
  }
  return actions;
}

function effectOf({ action, url, value, method, headers = {}, body }: NtfyAction) {
  switch (action?.toLowerCase()) {
    case 'view':
      return { url };
    case 'copy':
      return { copy: value };
    case 'http': {
      const given = Object.entries(headers).filter(([, text]) => text);
      return { request: { url, method: method?.toUpperCase(), headers: Object.fromEntries(given), body } };
    }
    default:
      return {};
  }
}

/** A button that cannot work here, such as an Android broadcast, is left out rather than cost the message. */
export function readActions(text: string | undefined) {
  if (!text) return {};
  const json = jsonOrText(text.slice(0, limits.content));
  const given = NtfyActions.parse(typeof json === 'string' ? readShortForm(json) : [json].flat()) ?? [];
  const actions = given
    .values()
    .map((action) => {
      const label = clip(action.label ?? '', { max: actionLimits.label, unit: 'characters' });
      return NewAction.safeParse({ label, ...effectOf(action) }).data;
    })
    .filter((action) => action !== undefined)
    .take(actionLimits.buttons)
    .toArray();
  return { actions, hasLeftOut: actions.length < given.length };
}
