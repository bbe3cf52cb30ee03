-- A post's Idempotency-Key belongs to its topic, so that it also guards a signed-in owner, who has no token.
alter table posts
  add idempotency_key text,
  add fingerprint text; -- of the request that came with the key

update posts set idempotency_key = used.key, fingerprint = used.fingerprint
from idempotency_keys as used where posts.id = (used.reply ->> 'id')::uuid;

create index on posts (topic_id, idempotency_key) where idempotency_key is not null;

alter table topics add fingerprint text; -- of the request that made it, if that had an Idempotency-Key
