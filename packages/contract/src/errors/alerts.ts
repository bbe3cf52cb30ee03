export const alertErrors = {
  source_not_found: [404, 'you have no such token or subscription'],
  not_an_alert: [409, 'this message was sent with no key, no escalation and no need to acknowledge it'],
  alert_fired_again: [409, 'the alert has fired again since this message: open its latest'],
  heartbeat_not_found: [404, 'no such heartbeat'],
  heartbeat_slug_taken: [409, 'another heartbeat has this slug'],
  rule_not_found: [404, 'no such rule'],
  too_many_rules: [409, 'an account can have at most 100 rules, with 300 phrases of words among them'],
  call_not_found: [404, 'this call is not in the history'],
  too_many_heartbeats: [409, 'this account has as many heartbeats as it may'],
} as const;
