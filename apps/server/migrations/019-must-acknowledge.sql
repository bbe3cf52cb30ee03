alter table send_tokens add default_must_acknowledge boolean not null default false;
