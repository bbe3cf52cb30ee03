/** A WebSocket. Its first frame from the client is a `LiveHello`; every frame from the server is a `LiveEvent`. */
export const LIVE_PATH = '/api/live';

/** The close code for a token that is not, or is no longer, good. The client renews it or signs out. */
export const LIVE_UNAUTHORIZED = 4401;

/** A connection that stays silent for much longer than this is dead. */
export const LIVE_PULSE_SECONDS = 25;

/** The console leaves the token out, as its cookie comes with the upgrade. */
export interface LiveHello {
  accessToken?: string;
}

export type LiveSubject =
  | 'deliveries'
  | 'tokens'
  | 'channels'
  | 'devices'
  | 'account'
  | 'topics'
  | 'review'
  | 'alerting'
  | 'alerts'
  | 'answers'
  | 'scheduled'
  | 'files'
  | 'keys'
  | 'rules'
  | 'teams'
  | 'operator';

/** Events are hints. After `ready` and `inbox`, a client catches up from its cursor, which nothing else may move. */
export type LiveEvent =
  { type: 'ready' } | { type: 'pulse' } | { type: 'inbox' } | { type: 'changed'; subject: LiveSubject };
