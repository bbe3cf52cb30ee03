-- Errors, notes and problems were English sentences, and become reasons: {code, provider, providerCode, …}.

-- `fields` names what each group of `pattern` captures. The first pattern that matches a whole sentence wins.
create table old_wordings (rank serial, pattern text, code text, fields text[], provider text);
insert into old_wordings (pattern, code, fields, provider) values
  ('channel not configured', 'not_configured', '{}', null),
  ('instance code not found', 'unknown_instance', '{}', null),
  ('this server is not set up for this channel', 'channel_unavailable', '{}', null),
  ('no reachable device', 'no_reachable_device', '{}', null),
  ('inbox only: no device is registered for push', 'no_push_device', '{}', null),
  ('inbox only: low priority never rings', 'low_priority', '{}', null),
  ('inbox only: quiet hours', 'quiet_hours', '{}', null),
  ('inbox only: muted', 'muted', '{}', null),
  ('inbox only: the same alert rang less than five minutes ago', 'repeat', '{}', null),
  ('inbox only: past the token''s rate', 'over_rate', '{}', null),
  ('sent in a digest', 'in_digest', '{}', null),
  ('not every device rang: (.*)', 'some_devices_failed', '{providerText}', null),
  ('sent without links, which QQ refused: .*', 'links_removed', '{}', 'QQ'),
  ('the group''s chat ID is now (\S+): update this instance', 'chat_moved', '{value}', null),
  ('something went wrong on the server: its log has the details', 'server_fault', '{}', null),
  ('your daily (\w+) quota of (\d+) is used up', 'user_quota_spent', '{provider,value}', null),
  ('this server''s daily (\w+) quota is used up: its operator can raise (\w+)', 'server_quota_spent', '{provider,setting}', null),
  ('this server sends no SMS to this number''s country: .*', 'country_not_allowed', '{}', null),

  ('The address is not public: .*', 'address_not_public', '{}', null),
  ('The address must .*', 'invalid_address', '{}', null),
  ('A token or header holds a character that HTTP does not allow', 'invalid_header', '{}', null),
  ('(?:No answer in time|The connection timed out \((\w+)\))', 'timeout', '{providerCode}', null),
  ('The host name was not found \((\w+)\)', 'host_not_found', '{providerCode}', null),
  ('The connection was refused \((\w+)\)', 'connection_refused', '{providerCode}', null),
  ('The connection closed before an answer \((\w+)\)', 'connection_closed', '{providerCode}', null),
  ('(?:The connection failed|The host cannot be reached)(?: \((\w+)\))?', 'connection_failed', '{providerCode}', null),
  ('The TLS certificate is not trusted \((\w+)\)', 'untrusted_certificate', '{providerCode}', null),
  ('The TLS handshake failed \((\w+)\)', 'tls_failed', '{providerCode}', null),

  ('the webhook answered HTTP (410), .*', 'http_gone', '{value}', null),
  ('the webhook answered HTTP (3\d\d): .*', 'http_redirect', '{value}', null),
  ('the webhook answered (HTTP 429)', 'throttled', '{providerCode}', 'Webhook'),
  ('the webhook answered HTTP (40[13])', 'http_denied', '{value}', null),
  ('the webhook answered HTTP (4\d\d)', 'http_refused', '{value}', null),
  ('the webhook answered HTTP (5\d\d)', 'http_fault', '{value}', null),

  ('(\w+|Tencent Cloud) gave no usable answer \((HTTP \d+)\).*', 'no_usable_answer', '{provider,providerCode}', null),
  ('(\w+) refused the message \((\S+) ?(.*)\)', 'refused', '{provider,providerCode,providerText}', null),
  ('(\w+|Tencent Cloud) refused the (?:SMS|push): ([\w.]*\w)(?: (.*))?', 'refused', '{provider,providerCode,providerText}', null),
  ('(\w+) refused: (.*) \(([-\d, ]+)\)', 'refused', '{provider,providerText,providerCode}', null),
  ('The mail server refused the mail: (.*)', 'refused', '{providerText}', 'SMTP'),
  ('The mail server deferred the mail: (.*)', 'provider_busy', '{providerText}', 'SMTP');

-- These began with the provider's name, and ended with its code.
insert into old_wordings (pattern, code, fields)
select '(\w+) ' || opening || '[^(]*\((.+)\)', code, '{provider,providerCode}' from (values
  ('is (?:limiting how fast|throttling)', 'throttled'),
  ('has paused this robot', 'throttled'),
  ('(?:is busy|had a fault of its own)', 'provider_busy'),
  ('says that (?:today''s message allowance|your organisation has spent)', 'quota_spent'),
  ('does not know this webhook', 'unknown_webhook'),
  ('does not know this device:', 'unknown_device'),
  ('(?:no longer has this|cannot find the chat|does not know this recipient)', 'unknown_recipient'),
  ('(?:cannot find the topic|needs a post in this forum)', 'unknown_thread'),
  ('(?:does not know this bot token|refused the access token)', 'wrong_credential'),
  ('refused the signature', 'wrong_signature'),
  ('wants one of the robot''s keywords', 'missing_keyword'),
  ('refused this server''s IP address', 'unlisted_address'),
  ('failed a security check', 'security_check_failed'),
  ('(?:does not let|protects this topic)', 'not_permitted'),
  ('(?:has this robot switched off|has archived this channel)', 'switched_off'),
  ('judged a link, an image or some text unsafe', 'content_refused'),
  ('is holding the message for review', 'held_for_review'),
  ('accepted the message, then failed to deliver it', 'dropped')
) as known (opening, code);

-- These had a code only if a send, and not a callback, had found them out.
insert into old_wordings (pattern, code, fields, provider)
select opening || '[^(]*(?:\((.+)\))?', code, '{providerCode}', provider from (values
  ('You no longer follow the WeChat account', 'disconnected', 'WeChat'),
  ('You have turned off this account''s messages in WeChat', 'switched_off', 'WeChat'),
  ('The bot is no longer your QQ friend', 'disconnected', 'QQ'),
  ('The bot''s messages are turned off in QQ', 'switched_off', 'QQ'),
  ('The bot is no longer in the QQ group', 'left_group', 'QQ'),
  ('WeChat has disconnected this ClawBot', 'disconnected', 'ClawBot'),
  ('ClawBot can send no more until you write to the bot', 'awaiting_reply', 'ClawBot'),
  ('ClawBot did not confirm the message', 'dropped', 'ClawBot')
) as known (opening, code, provider);

-- Millions of rows share a few sentences, so each is matched once.
create table old_sentences as
select sentence, jsonb_build_object('code', 'legacy', 'value', sentence) as reason from (
  select unnest(array[error, note]) from deliveries where error is not null or note is not null
  union select error from delivery_attempts
  union select problem from channel_instances
  union select problem from channel_bindings
  union select unnest(array[delivery ->> 'error', delivery ->> 'note'])
    from idempotency_keys, json_array_elements(reply -> 'deliveries') as delivery
) as stored (sentence) where sentence is not null;

-- One pattern at a time, since PostgreSQL keeps only 32 compiled.
do $$
declare
  wording old_wordings;
begin
  for wording in select rank, '^' || pattern || '$', code, fields, provider from old_wordings order by rank loop
    update old_sentences set reason = jsonb_strip_nulls(
      jsonb_build_object('code', wording.code, 'provider', wording.provider) || (
        select coalesce(jsonb_object_agg(field, nullif(captured, '')), '{}')
        from unnest(wording.fields, regexp_match(sentence, wording.pattern)) as found (field, captured)
        where field is not null))
    where reason ->> 'code' = 'legacy' and sentence ~ wording.pattern;
  end loop;
end $$;
create index on old_sentences using hash (sentence);

create function reason_of(old text) returns jsonb language sql stable strict
  as 'select reason from old_sentences where sentence = $1';

alter table deliveries alter error type jsonb using reason_of(error), alter note type jsonb using reason_of(note);
alter table delivery_attempts alter error type jsonb using reason_of(error);
alter table channel_instances alter problem type jsonb using reason_of(problem);
alter table channel_bindings alter problem type jsonb using reason_of(problem);

-- A repeated send gets its first reply, which must now have the codes too.
update idempotency_keys set reply = jsonb_set(reply::jsonb, '{deliveries}', (
  select jsonb_agg(
    delivery || jsonb_build_object('errorCode', error -> 'code', 'noteCode', note -> 'code', 'reason', coalesce(error, note))
    order by place)
  from jsonb_array_elements(reply::jsonb -> 'deliveries') with ordinality as sent (delivery, place),
    lateral (select reason_of(delivery ->> 'error'), reason_of(delivery ->> 'note')) as reasons (error, note)
))::json
where json_array_length(reply -> 'deliveries') > 0;

-- WeChat's reports of failure that still wait for their delivery.
do $$
begin
  if to_regclass('pgboss.job') is null then return; end if;
  update pgboss.job set data = jsonb_set(data, '{failure,outcome,reason}', case data #>> '{failure,outcome,kind}'
    when 'rejected' then jsonb '{"code": "switched_off", "provider": "WeChat", "providerCode": "failed:user block"}'
    else jsonb '{"code": "dropped", "provider": "WeChat", "providerCode": "failed: system failed"}' end)
  where name = 'wechat-failures';
end $$;

drop function reason_of;
drop table old_sentences, old_wordings;
