-- A send for later is refused past its token's rate, so whatever waits is delivered.
alter table scheduled_sends drop is_past_rate;
