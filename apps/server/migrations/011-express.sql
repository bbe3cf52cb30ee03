-- Deliveries that the process which accepted them is attempting, with no job of their own.
create index on deliveries (created_at) where status = 'sending' and claim = 0;
