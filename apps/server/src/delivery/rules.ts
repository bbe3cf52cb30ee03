/** SQL for the rules of the account `u`, in order. */
export const RULES_OF_ACCOUNT = `array (
  select json_build_object('id', id, 'name', name, 'match', match, 'set', json_strip_nulls(json_build_object(
    'channels', channels, 'priority', priority, 'fallback', fallback, 'escalate', escalate, 'inboxOnly', inbox_only)))
  from rules where user_id = u.id order by position)`;
