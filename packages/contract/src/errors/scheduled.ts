export const scheduleErrors = {
  send_time_passed: [400, 'the send time has passed; leave it out to send now'],
  send_time_too_far: [400, 'the send time may be at most a year ahead'],
  already_sent: [409, 'this message has already gone out'],
  too_many_scheduled: [409, 'an account may have at most 1,000 scheduled sends'],
} as const;
