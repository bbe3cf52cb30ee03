-- Apart from send_tokens, so that writing here never holds up a send.
create table token_refusals (
  token_id uuid primary key references send_tokens on delete cascade,
  items jsonb not null default '[]', -- the latest few, newest first
  expires_at timestamptz not null
);
