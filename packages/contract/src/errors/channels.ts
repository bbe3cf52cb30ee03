export const channelErrors = {
  channel_unavailable: [400, 'this server is not set up for that channel'],
  callback_refused: [403, 'the callback is not signed by the provider, or is stale or replayed'],
  instance_not_found: [404, 'no such instance'],
  binding_not_found: [404, 'this channel is not being bound'],
  instance_code_taken: [409, 'another instance of this type has that code'],
  too_many_instances: [409, 'an account can have at most 100 instances'],
  too_many_tests: [429, 'too many tests; wait a moment'],
  binding_failed: [502, 'the provider could not start the binding'],
} as const;
