-- Rows that version 0.1.0 wrote, as pg_dump gave them. Never adapt them to a later schema.
INSERT INTO users (id, status, purge_at, disabled_at, is_reviewer, language, time_zone, consent_at, created_at, quiet_hours) VALUES
  ('01a2f815-a216-7000-92e8-817c1a7eefae', 'active', NULL, NULL, false, 'en', 'UTC', '2026-03-01 12:00:00+00', '2026-03-01 12:00:00+00', NULL);
INSERT INTO channel_instances (id, user_id, type, code, name, sealed_settings, is_default, problem, created_at) VALUES
  ('01a2f815-a27b-7000-91e6-c6ea6ca06a13', '01a2f815-a216-7000-92e8-817c1a7eefae', 'webhook', 'ops', 'ops', 'fqT9anaIK9J1qtW2hEAKcPq48oS+AGXsKARWQak7ejjz1j2m2SbPCbaFkRMXjNnn8O+A1gjRh7iL6Yo+kqWOR5CGDgMp05OCaQ==', true, NULL, '2026-03-01 12:00:00+00');
INSERT INTO deliveries (id, message_id, user_id, target_id, created_at, updated_at, next_attempt_at, attempts, turn, claim, is_notice, cause, channel, instance_code, status, error, note, provider_message_id, pushed_devices, is_paced) VALUES
  ('01a2f815-a2ab-7001-8d41-9f32d36aca99', '01a2f815-a2ab-7000-9ac1-f22613a3a078', '01a2f815-a216-7000-92e8-817c1a7eefae', NULL, '2026-03-01 12:00:00+00', '2026-03-01 12:00:00+00', NULL, 0, 0, 0, false, 'requested', 'app', NULL, 'delivered', NULL, 'inbox only: no device is registered for push', NULL, NULL, false),
  ('01a2f815-a2ab-7002-9a6a-b144d81b38dc', '01a2f815-a2ab-7000-9ac1-f22613a3a078', '01a2f815-a216-7000-92e8-817c1a7eefae', '01a2f815-a27b-7000-91e6-c6ea6ca06a13', '2026-03-01 12:00:00+00', '2026-03-01 12:00:00+00', NULL, 1, 1, 1, false, 'requested', 'webhook', 'ops', 'delivered', NULL, NULL, NULL, NULL, false),
  ('01a2f815-a333-7001-9377-303bad0e2308', '01a2f815-a333-7000-87e0-21fa40b7ca22', '01a2f815-a216-7000-92e8-817c1a7eefae', NULL, '2026-03-01 12:00:00+00', '2026-03-01 12:00:00+00', NULL, 0, 0, 0, false, 'requested', 'app', NULL, 'delivered', NULL, 'inbox only: no device is registered for push', NULL, NULL, false),
  ('01a2f815-a347-7000-8178-254d16a81de5', '01a2f815-a346-7000-a400-013e7471d76f', '01a2f815-a216-7000-92e8-817c1a7eefae', NULL, '2026-03-01 12:00:00+00', '2026-03-01 12:00:00+00', NULL, 0, 0, 0, false, 'requested', 'slack', NULL, 'failed', 'channel not configured', NULL, NULL, NULL, false),
  ('01a2f815-a3c8-7000-b035-a02800ab2a3b', '01a2f815-a3c4-7000-9fe0-2111a2299815', '01a2f815-a216-7000-92e8-817c1a7eefae', '01a2f815-a27b-7000-91e6-c6ea6ca06a13', '2026-03-01 12:00:00+00', '2026-03-01 12:00:00+00', '2026-03-01 12:00:10+00', 1, 1, 1, false, 'requested', 'webhook', 'ops', 'queued', 'the webhook answered HTTP 500', NULL, NULL, NULL, false);
INSERT INTO delivery_attempts (delivery_id, started_at, claim, duration_ms, error) VALUES
  ('01a2f815-a2ab-7002-9a6a-b144d81b38dc', '2026-03-01 12:00:00+00', 1, 0, NULL),
  ('01a2f815-a3c8-7000-b035-a02800ab2a3b', '2026-03-01 12:00:00+00', 1, 0, 'the webhook answered HTTP 500');
INSERT INTO devices (id, user_id, name, platform, generation, seen_generation, refreshed_at, push_provider, push_hash, sealed_push, push_registered_at, enabled, last_seen_at) VALUES
  ('01a2f815-a227-7000-92f8-933100ecced8', '01a2f815-a216-7000-92e8-817c1a7eefae', 'API client', 'web', 0, 0, '2026-03-01 12:00:00+00', NULL, NULL, NULL, NULL, true, '2026-03-01 12:00:00+00');
INSERT INTO topics (id, owner_id, name, description, category, schedule_note, visibility, review, was_listed, edit, rejection, suspension, revision, submitted_at, invite_hash, sealed_invite, subscriber_count, created_at, deleted_at) VALUES
  ('01a2f815-a34f-7000-b832-990101cce770', '01a2f815-a216-7000-92e8-817c1a7eefae', 'Releases', '', 'other', '', 'private', 'approved', false, NULL, NULL, NULL, 1, '2026-03-01 12:00:00+00', 'vy1V2G4oSpIm9s2Z3bSw25quhLDeQtkD0WjWG0IlhUg', 'RY9J9XyzOymgLk5O8HvUCmDUZMu98tNsL3OODPngamBpx7zrgqDi3dyinjpSgMq86A==', 0, '2026-03-01 12:00:00+00', NULL);
INSERT INTO send_tokens (id, user_id, topic_id, name, token_hash, sealed_token, last4, default_channels, created_at, default_priority, default_fallback, default_escalate) VALUES
  ('01a2f815-a21d-7000-a03f-87421042d1ff', '01a2f815-a216-7000-92e8-817c1a7eefae', NULL, 'Default', '9-C046nmGuCflJmnhWCSHcZxI9QYC1OBC0714Lf5OsQ', 'ifuoZoxr/wqvkDBZ+644Xov7uiCJbLfSX22TM+zyqMWyKTbPKxdIMf+m+QMNPBNGHr+fPBcMtAk38aA1XWvUklE=', 'acfb', '{app}', '2026-03-01 12:00:00+00', 'normal', '{}', NULL);
INSERT INTO inbox_entries (message_id, user_id, seq, changed_seq, read_at, from_topic, state) VALUES
  ('01a2f815-a2ab-7000-9ac1-f22613a3a078', '01a2f815-a216-7000-92e8-817c1a7eefae', 1, 2, '2026-03-01 12:00:00+00', false, 'listed'),
  ('01a2f815-a333-7000-87e0-21fa40b7ca22', '01a2f815-a216-7000-92e8-817c1a7eefae', 3, 4, NULL, false, 'deleted'),
  ('01a2f815-a346-7000-a400-013e7471d76f', '01a2f815-a216-7000-92e8-817c1a7eefae', 5, NULL, NULL, false, 'listed'),
  ('01a2f815-a365-7000-bb9c-1a985fe4be3d', '01a2f815-a216-7000-92e8-817c1a7eefae', 6, NULL, NULL, true, 'listed'),
  ('01a2f815-a3c4-7000-9fe0-2111a2299815', '01a2f815-a216-7000-92e8-817c1a7eefae', 7, NULL, NULL, false, 'listed');
INSERT INTO inboxes (user_id, seq, oldest_cursor, unread, send_version, send_rates) VALUES
  ('01a2f815-a216-7000-92e8-817c1a7eefae', 7, 0, 3, 8, '[{"id":"01a2f815-a21d-7000-a03f-87421042d1ff","rate":{"sends":[[1772366400000,1],[1772366400000,1],[1772366400000,1],[1772366400000,1]]}}]');
INSERT INTO key_check (id, sealed_text) VALUES
  (true, 'oxp0kTVqowg9MRoTO1OGGAWJjO1y01iFj1kQZFfV7nNF32R/5yK2');
INSERT INTO messages (id, user_id, token_id, topic_id, created_at, deleted_at, is_notice, source, title, content_type, priority, requested_channels, url, params, content, key, count, members, rang_at, fallback, fell_back_at, escalate_to, escalate_at, escalated_at) VALUES
  ('01a2f815-a2ab-7000-9ac1-f22613a3a078', '01a2f815-a216-7000-92e8-817c1a7eefae', '01a2f815-a21d-7000-a03f-87421042d1ff', NULL, '2026-03-01 12:00:00+00', NULL, false, 'Default', '磁盘告警 Disk', 'markdown', 'normal', '{app,webhook}', NULL, NULL, 'Disk is at 91%', NULL, 1, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
  ('01a2f815-a333-7000-87e0-21fa40b7ca22', '01a2f815-a216-7000-92e8-817c1a7eefae', '01a2f815-a21d-7000-a03f-87421042d1ff', NULL, '2026-03-01 12:00:00+00', '2026-03-01 12:00:00+00', false, 'Default', 'Deleted', 'markdown', 'normal', '{app}', NULL, NULL, '', NULL, 1, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
  ('01a2f815-a346-7000-a400-013e7471d76f', '01a2f815-a216-7000-92e8-817c1a7eefae', '01a2f815-a21d-7000-a03f-87421042d1ff', NULL, '2026-03-01 12:00:00+00', NULL, false, 'Default', 'Failed', 'markdown', 'normal', '{slack}', NULL, NULL, '', NULL, 1, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
  ('01a2f815-a365-7000-bb9c-1a985fe4be3d', '01a2f815-a216-7000-92e8-817c1a7eefae', NULL, '01a2f815-a34f-7000-b832-990101cce770', '2026-03-01 12:00:00+00', NULL, false, 'Releases', 'A post', 'markdown', 'normal', '{app}', NULL, NULL, '', NULL, 1, NULL, NULL, NULL, NULL, NULL, NULL, NULL),
  ('01a2f815-a3c4-7000-9fe0-2111a2299815', '01a2f815-a216-7000-92e8-817c1a7eefae', '01a2f815-a21d-7000-a03f-87421042d1ff', NULL, '2026-03-01 12:00:00+00', NULL, false, 'Default', 'Waiting', 'markdown', 'normal', '{webhook}', NULL, NULL, '', NULL, 1, NULL, NULL, NULL, NULL, '{app}', '2026-03-01 12:00:30+00', NULL);
INSERT INTO posts (id, topic_id, private_revision, send_at, status, stage, last_user_id, sample_push_id, reached, reaches_owner) VALUES
  ('01a2f815-a365-7000-bb9c-1a985fe4be3d', '01a2f815-a34f-7000-b832-990101cce770', 1, '2026-03-01 12:00:00+00', 'sent', 'pushes', NULL, NULL, 0, false);
INSERT INTO send_counts (user_id, quarter, sent, delivered, failed, settled_later) VALUES
  ('01a2f815-a216-7000-92e8-817c1a7eefae', '2026-03-01 12:00:00+00', 0, 1, 0, true),
  ('01a2f815-a216-7000-92e8-817c1a7eefae', '2026-03-01 12:00:00+00', 5, 2, 1, false);
INSERT INTO sign_in_methods (kind, subject, user_id, sealed_secret) VALUES
  ('email', 'ops@example.com', '01a2f815-a216-7000-92e8-817c1a7eefae', NULL);

-- A long history, with search filters that would hide all of it.
with build as materialized (select gen_random_uuid() as id, users.id as user_id, created_at, n from users, generate_series(1, 300) as n),
stored as (
  insert into messages (id, user_id, created_at, title, content_type, priority, requested_channels, content)
  select id, user_id, created_at, 'Build ' || n, 'markdown', 'normal', '{app}', '' from build)
insert into inbox_entries (message_id, user_id, seq, read_at) select id, user_id, 7 + n, created_at from build;
update inboxes set seq = seq + 300;
insert into title_filters select id, block, decode(repeat('00', 1920), 'hex') from users, generate_series(0, 1) as block;
