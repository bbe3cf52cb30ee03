-- A Bloom filter of the titles in each block of an inbox. Searches add them as they go, so a send pays nothing.
create table title_filters (
  user_id uuid not null references users on delete cascade,
  block integer not null,
  bits bytea not null,
  primary key (user_id, block)
);
