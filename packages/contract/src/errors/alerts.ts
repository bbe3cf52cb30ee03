export const alertErrors = {
  source_not_found: [404, 'you have no such token or subscription'],
  heartbeat_not_found: [404, 'no such heartbeat'],
  too_many_heartbeats: [409, 'this account has as many heartbeats as it may'],
} as const;
