import type { Syntax } from '../text/syntax.ts';
import { between, fixedFence, widen } from './common-mark.ts';
import { disarmMarkup, slack } from './slack.ts';

const disarmLinks = widen(/<(?=[a-z]+:|[^\s<>|]*\||$)/gi);

/** Slack's markers, but with no entities: an angle bracket is text unless it opens a link or a mention. */
export const googleChat: Syntax = {
  ...slack,
  escape: (text, place) => disarmLinks(disarmMarkup(text, place)),
  defuse: widen(/<(?=users\/)/gi),
  link: (label, url) => `<${url}|${widen(/[<>]/g)(label)}>`,
  address: (url) => `<${url}|${url}>`,
  code: (code) => between('`')(widen(/`/g)(code)),
  codeBlock: fixedFence,
  lacksPlainText: true,
};
