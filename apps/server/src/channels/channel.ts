import type { ChannelIcon, ChannelInfo, InstanceField } from '@multipush/contract/channels';
import type { Localized } from '@multipush/contract/text';
import type { Clock } from '../outside/clock.ts';
import type { Http } from '../outside/http/http.ts';
import type { Outcome } from '../outside/outcome.ts';
import type { Letter, TextFormat } from './letter.ts';

/** A provider's rate limit. Targets with the same key share it, across users and processes. */
export interface Pace {
  key: string;
  calls: number;
  perMs: number;
}

/** A webhook's reader is a program, which wants every message, and each in its own call. */
export const isReadByPeople = (channel: string) => channel !== 'webhook';

export interface ChannelFacts {
  type: string;
  name: Localized;
  description: Localized;
  icon: ChannelIcon;
}

/** An adapter makes one attempt and classifies it. The worker paces, times out, records and retries. */
export interface Adapter<Target> extends ChannelFacts {
  /** The markup and size of a chat message. A channel that declares them gets its backlog as digests. */
  format?(target: Target): TextFormat;
  /** An outcome's `afterMs` holds back every call under the first of these. */
  paces?(target: Target): Pace[];
  /** For a channel that takes each file in a call of its own. */
  callsFor?(this: void, letter: Letter, target: Target): number;
  send(target: Target, letter: Letter, signal: AbortSignal): Promise<Outcome>;
}

export interface InstanceTarget {
  url: string;
  secret?: string;
  options: Partial<Record<string, string>>;
  /** Of a team's instance. With no rota, all of them are on call. */
  members?: { handle?: string; isOnCall: boolean }[];
}

/** How a provider names someone who is to be mentioned. */
export interface HandleFormat {
  /** It admits nothing that would need escaping. */
  pattern: RegExp;
  placeholder: string;
  hint: Localized;
  /** It has no way to mention a whole group, so that means each member of the team. */
  lacksEveryone?: true;
}

interface FieldRules {
  /** Says what is wrong with a value, if anything. */
  check?(this: void, value: string): string | undefined;
  /** For an option that holds secrets: what its owner is shown of it. */
  conceal?(this: void, stored: string): string;
  /** Puts back the secrets that an edit left concealed. */
  restore?(this: void, typed: string, stored?: string): string;
}

export interface InstanceChannel extends Adapter<InstanceTarget> {
  setup: 'instances';
  handle?: HandleFormat;
  /** A field left empty takes its `initial` value. */
  fields: (InstanceField & FieldRules)[];
  /** Throws an ApiError if the fields do not go together. */
  check?(target: InstanceTarget): unknown;
}

export interface BindingTarget {
  bindingId: string;
  userId: string;
  /** An email address, a phone number, or the provider's id for the person. */
  address: string;
}

export interface BoundChannel extends Adapter<BindingTarget> {
  setup: 'email' | 'phone' | 'guided';
  /** Whether the server has this provider's settings. */
  available: boolean;
  warning?: Localized;
  /** What its owner should know now about a binding that has no problem. */
  notice?(target: BindingTarget): Promise<ChannelInfo['notice']>;
}

export interface AdapterNeeds {
  http: Http;
  clock: Clock;
}
