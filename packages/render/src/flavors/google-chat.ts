import { breakingUp, flagging } from '../text/signs.ts';
import type { Syntax } from '../text/syntax.ts';
import { fenced } from './common-mark.ts';
import { codeSpan, flagMarkup, slack } from './slack.ts';

const flagLinksAndBullets = flagging(/<(?=[a-z]+:|[^\s<>|]*\||(?![^]))|^ *[-*](?= )/gim);
const flagAngles = flagging(/[<>]/g);

/** It has no plain type of message, so a block of code has to take whatever it is given. */
const breakUpFences = breakingUp(/`(?=``)/g);

/** Slack's markers, but with no entities: an angle bracket is text unless it opens a link or a mention. */
export const googleChat: Syntax = {
  ...slack,
  escape: (text, place) => flagMarkup(flagLinksAndBullets(text), place),
  defuse: breakingUp(/<(?=users\/)/gi),
  link: (label, url) => `<${url}|${flagAngles(label)}>`,
  address: undefined,
  code: codeSpan,
  codeBlock: (code) => fenced(breakUpFences(code)),
};
