-- Rows in the schema of migration 0002, which release 1.0 wrote. That schema never changes.
CREATE FUNCTION pg_temp.build_id(number int) RETURNS uuid LANGUAGE sql
    RETURN CAST(lpad(CAST(number AS text), 32, '0') AS uuid);

INSERT INTO market (id, name, asset_class, desk, aliases) VALUES
    ('AAPL', 'Apple', 'STOCKS', 'STOCKS', '{}'),
    ('XAUUSD', 'Gold', 'METALS', 'MACRO', '{GOLD}');

INSERT INTO market_state (
    market_id, lean, net_weight, strength, total_weight, headline_count, last_nonzero_net,
    updated_at, revision, announced_status, is_announcement_pending
) VALUES
    ('AAPL', 'QUIET', 0, 0, 0, 0, 0, '2027-01-09 15:00Z', pg_temp.build_id(1), NULL, false),
    ('XAUUSD', 'BEARISH', -100, 70, 70, 1, -100, '2027-01-12 15:00Z', pg_temp.build_id(2),
        'stale,moving', true);

INSERT INTO account (id, plan, plan_expires_at, trial_ends_at, time_zone, tour_seen, created_at)
VALUES
    (pg_temp.build_id(10), 'FREE', NULL, NULL, 'ET', false, '2026-12-01 09:00Z'),
    (pg_temp.build_id(11), 'PRO', '2027-02-01 09:00Z', '2026-12-09 09:00Z', 'LOCAL', true,
        '2026-12-02 09:00Z');

INSERT INTO identity (provider, subject, user_id, email, telegram_user_id, refresh_token, created_at)
VALUES
    ('APPLE', 'apple-1', pg_temp.build_id(11), 'pro@example.com', NULL, 'refresh-1',
        '2026-12-02 09:00Z'),
    ('TELEGRAM', '42', pg_temp.build_id(10), NULL, 42, NULL, '2026-12-01 09:00Z');

INSERT INTO user_session (id, user_id, expires_at) VALUES
    (pg_temp.build_id(12), pg_temp.build_id(11), '2027-04-01 09:00Z');

INSERT INTO device_token (token, user_id, session_id, platform) VALUES
    ('device-1', pg_temp.build_id(11), pg_temp.build_id(12), 'IOS');

INSERT INTO telegram_chat (user_id, chat_id, alerts_on) VALUES (pg_temp.build_id(10), 42, false);

INSERT INTO subscription (id, user_id, receipt, expires_at, is_trial, will_renew) VALUES
    ('subscription-1', pg_temp.build_id(11), 'receipt-1', '2027-02-01 09:00Z', false, true);

INSERT INTO pro_grant (user_id, expires_at) VALUES (pg_temp.build_id(11), '2027-01-20 09:00Z');

INSERT INTO board_entry (user_id, market_id, position, weigh_in_rank, alerts_on, added_at) VALUES
    (pg_temp.build_id(10), 'XAUUSD', 0, 0, true, '2026-12-01 09:05Z'),
    (pg_temp.build_id(11), 'AAPL', 0, NULL, false, '2026-12-02 09:05Z'),
    (pg_temp.build_id(11), 'XAUUSD', 1, 0, true, '2026-12-02 09:06Z');

INSERT INTO headline (
    id, title, source, url, published_at, fetched_at, source_count, other_sources, corrected_by_id
) VALUES
    (pg_temp.build_id(20), 'Apple raises its forecast', 'Sample Wire', 'https://news.example/1',
        '2027-01-08 15:00Z', '2027-01-08 15:00Z', 2, '{Other Wire}', NULL),
    (pg_temp.build_id(21), 'Gold rallies', 'Sample Wire', 'https://news.example/2',
        '2027-01-12 13:00Z', '2027-01-12 13:00Z', 1, '{}', pg_temp.build_id(22)),
    (pg_temp.build_id(22), 'Gold won’t rally', 'Sample Wire', 'https://news.example/2',
        '2027-01-12 15:00Z', '2027-01-12 15:00Z', 1, '{}', NULL),
    (pg_temp.build_id(23), 'A headline about no market', 'Sample Wire', 'https://news.example/3',
        '2027-01-12 15:00Z', '2027-01-12 15:00Z', 1, '{}', NULL);

INSERT INTO headline_key (key, published_at, headline_id) VALUES
    (pg_temp.build_id(29), '2027-01-08 15:00Z', pg_temp.build_id(20));

INSERT INTO headline_score (
    headline_id, market_id, published_at, scored_at, corrected_at, direction, strength, relevance,
    driver, explanation, phrases, scorer_version, is_evaluated
) VALUES
    (pg_temp.build_id(20), 'AAPL', '2027-01-08 15:00Z', '2027-01-08 15:00Z', NULL, 'BULL', 80, 1,
        'earnings', 'A raised forecast.', '[[6, 12]]', '1', true),
    (pg_temp.build_id(21), 'XAUUSD', '2027-01-12 13:00Z', '2027-01-12 13:00Z', '2027-01-12 15:00Z',
        'BULL', 60, 1, NULL, 'A rise.', '[[5, 12]]', '1', true),
    (pg_temp.build_id(22), 'XAUUSD', '2027-01-12 15:00Z', '2027-01-12 15:00Z', NULL, 'BEAR', 70, 1,
        NULL, 'A denied rise.', '[]', '1', true);

INSERT INTO state_change (id, market_id, changed_at, lean, net_weight, strength, headline_id) VALUES
    (pg_temp.build_id(25), 'XAUUSD', '2027-01-12 15:00Z', 'BEARISH', -100, 70, pg_temp.build_id(22));

-- A graded read, a superseded story, a superseded read without a price, and a locked read.
INSERT INTO brief (id, starts_at, ends_at) VALUES
    (pg_temp.build_id(26), '2027-01-12 13:00Z', '2027-01-12 17:00Z');

INSERT INTO note (
    id, market_id, kind, brief_id, body, preview, posted_at, lean, net_weight, strength,
    previous_net_weight, strength_change, headline_id
) VALUES
    (pg_temp.build_id(27), 'XAUUSD', 'BRIEF', pg_temp.build_id(26), 'A bearish headline.',
        'News on gold turns bearish', '2027-01-12 17:00Z', 'BEARISH', -100, 70, 0, -70,
        pg_temp.build_id(22)),
    (pg_temp.build_id(28), 'XAUUSD', 'ANALYSIS', NULL, 'News on gold leans bearish.',
        'News on gold leans bearish.', '2027-01-12 15:00Z', 'BEARISH', -100, 70, 0, -70, NULL);

INSERT INTO read (
    id, market_id, desk, kind, direction, strength, net_weight, total_weight, trigger_type,
    headline_id, title, price_at_read, price_quoted_at, target_move_pct, posted_at, is_repeat,
    was_market_closed, is_unlock_pending, superseded_at, superseded_by_id
) VALUES
    (pg_temp.build_id(30), 'AAPL', 'STOCKS', 'STRONG', 'BULL', 80, 100, 80, 'HEADLINE',
        pg_temp.build_id(20), 'Apple raises its forecast', 200, '2027-01-08 15:00Z', 1.2,
        '2027-01-08 15:00Z', false, false, false, NULL, NULL),
    (pg_temp.build_id(31), 'XAUUSD', 'MACRO', 'STORY', 'BULL', 60, 100, 60, 'HEADLINE',
        pg_temp.build_id(21), 'Gold rallies', NULL, NULL, 0.6,
        '2027-01-12 13:00Z', false, false, false, '2027-01-12 15:00Z', NULL),
    (pg_temp.build_id(32), 'XAUUSD', 'MACRO', 'STRONG', 'BULL', 60, 100, 60, 'HEADLINE',
        pg_temp.build_id(21), 'Gold rallies', NULL, NULL, 0.6,
        '2027-01-12 13:00Z', false, false, false, '2027-01-12 15:00Z', pg_temp.build_id(33)),
    (pg_temp.build_id(33), 'XAUUSD', 'MACRO', 'STRONG', 'BEAR', 70, -100, 70, 'HEADLINE',
        pg_temp.build_id(22), 'Gold won’t rally', 2400.5, '2027-01-12 15:00Z', 0.7,
        '2027-01-12 15:00Z', false, false, true, NULL, NULL);

INSERT INTO read_evidence (read_id, headline_ids) VALUES
    (pg_temp.build_id(30), ARRAY[pg_temp.build_id(20)]),
    (pg_temp.build_id(32), ARRAY[pg_temp.build_id(21)]),
    (pg_temp.build_id(33), ARRAY[pg_temp.build_id(22)]);

INSERT INTO alert (read_id, is_unlock_pass, due_at, last_user_id) VALUES
    (pg_temp.build_id(33), true, '2027-01-12 16:00Z', NULL);

INSERT INTO alert_receipt (read_id, user_id) VALUES (pg_temp.build_id(33), pg_temp.build_id(11));

INSERT INTO grade (
    read_id, desk, market_id, posted_at, price_at_24h, price_quoted_at, split_ratio, move_pct,
    result, was_market_closed_at_24h, price_path, graded_at
) VALUES
    (pg_temp.build_id(30), 'STOCKS', 'AAPL', '2027-01-08 15:00Z', 99, '2027-01-08 21:00Z', 2, -1,
        'MISS', true, '{200, NULL, 198}', '2027-01-09 15:01Z');

INSERT INTO price_quote (market_id, quoted_at, price, interval_seconds, confirmed_until) VALUES
    ('XAUUSD', '2027-01-12 15:00Z', 2400.5, 60, NULL);

INSERT INTO stock_split (market_id, effective_at, ratio) VALUES ('AAPL', '2027-01-08 18:00Z', 2);
