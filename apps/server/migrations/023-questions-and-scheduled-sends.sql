alter table messages
  add actions jsonb, -- its buttons, as readers see them
  add sealed_requests text, -- what each button calls, which may hold credentials
  add question jsonb, -- with its answer, once there is one
  add answer_to text[]; -- the webhook that has yet to be told the answer
create index on messages (user_id) where answer_to is not null;

alter table alerts add ends_at timestamptz; -- when its question expires, if it has no key and so is only that question

-- A send that waits for its time. The transaction that sends it deletes its row.
create table scheduled_sends (
  id uuid primary key, -- that of its message
  position bigint generated always as identity, -- orders those with the same time
  user_id uuid not null,
  token_id uuid not null,
  send_at timestamptz not null,
  created_at timestamptz not null,
  is_past_rate boolean not null,
  key text,
  title text not null,
  file_ids uuid[],
  targets json not null, -- the fields that name targets, kept apart so that they can follow a renamed instance
  sealed_actions text,
  draft json not null, -- all its other fields
  unique (token_id, key)
);
create index on scheduled_sends (send_at);
create index on scheduled_sends (user_id, send_at, position);

-- The files of one that has gone out are its message's by now.
create function note_scheduled_send() returns trigger language plpgsql as $$
begin
  if old.file_ids is not null then
    update files set state = 'removed', erase_at = '-infinity' where id = any (old.file_ids) and message_id is null;
  end if;
  perform pg_notify('live', json_build_object(
    'userIds', array[coalesce(new.user_id, old.user_id)],
    'event', json_build_object('type', 'changed', 'subject', 'scheduled'))::text);
  return null;
end $$;

create trigger note_change after insert or delete on scheduled_sends
  for each row execute function note_scheduled_send();

alter table posts add token_id uuid; -- the one that published it
create index on posts (send_at) where status = 'scheduled';

-- As a trigger, no way of revoking or replacing a token can leave its sends waiting.
create function cancel_sends_of_token() returns trigger language plpgsql as $$
begin
  delete from scheduled_sends where token_id = old.id;
  update posts set status = 'cancelled' where topic_id = old.topic_id and token_id = old.id and status = 'scheduled';
  return null;
end $$;

create trigger cancel_sends after delete or update of token_hash on send_tokens
  for each row execute function cancel_sends_of_token();

create function note_scheduled_post() returns trigger language plpgsql as $$
begin
  perform pg_notify('live', json_build_object(
    'userIds', array[owner_id], 'event', json_build_object('type', 'changed', 'subject', 'scheduled'))::text)
  from topics where id = new.topic_id;
  return null;
end $$;

create trigger note_start after insert on posts for each row execute function note_scheduled_post();
create trigger note_end after update of status on posts
  for each row when (old.status = 'scheduled') execute function note_scheduled_post();
