-- A call that has been placed waits for its provider's report of how it ended.
create index on deliveries (updated_at) where waits_for = 'report';
