"""Protect the record, and maintain its pending list and totals"""

from alembic import op

revision = "0002"
down_revision = "0001"

PROTECT_RECORD = """
CREATE FUNCTION refuse_record_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE restrict_violation USING
        MESSAGE = TG_OP || ' on ' || TG_TABLE_NAME || ' would change the public record';
END $$;

CREATE TRIGGER protect_grade BEFORE UPDATE OR DELETE OR TRUNCATE ON grade
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_record_change();

-- The trigger's argument names the column that holds the read's id.
CREATE FUNCTION refuse_graded_read_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF EXISTS (SELECT FROM grade WHERE read_id = (to_jsonb(OLD) ->> TG_ARGV[0])::uuid) THEN
        RAISE restrict_violation USING
            MESSAGE = TG_OP || ' on ' || TG_TABLE_NAME || ' would change the public record';
    END IF;
    RETURN NULL;
END $$;

-- A graded read can still be superseded and announced. The foreign key refuses its deletion.
CREATE TRIGGER protect_graded_read AFTER UPDATE ON read FOR EACH ROW
    WHEN (
        OLD.kind = 'STRONG'
        AND to_jsonb(OLD) - '{superseded_at,superseded_by_id,is_unlock_pending}'::text[]
            <> to_jsonb(NEW) - '{superseded_at,superseded_by_id,is_unlock_pending}'::text[]
    )
    EXECUTE FUNCTION refuse_graded_read_change('id');

CREATE TRIGGER protect_graded_evidence AFTER UPDATE OR DELETE ON read_evidence
    FOR EACH ROW EXECUTE FUNCTION refuse_graded_read_change('read_id');

CREATE TRIGGER protect_all_evidence BEFORE TRUNCATE ON read_evidence
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_record_change();
"""

ADD_PENDING_GRADES = """
CREATE FUNCTION add_pending_grade() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO pending_grade (read_id, desk, posted_at) VALUES (NEW.id, NEW.desk, NEW.posted_at);
    RETURN NULL;
END $$;

CREATE TRIGGER add_pending_grade AFTER INSERT ON read FOR EACH ROW
    WHEN (NEW.kind = 'STRONG') EXECUTE FUNCTION add_pending_grade();
"""

COUNT_NEW_GRADES = """
CREATE FUNCTION count_new_grades() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- Concurrent graders of one desk would otherwise deadlock on its totals.
    PERFORM pg_advisory_xact_lock(hashtext('grade_total:' || desk))
    FROM (SELECT DISTINCT desk FROM new_grade ORDER BY desk) AS graded_desk;

    DELETE FROM pending_grade WHERE read_id IN (SELECT read_id FROM new_grade);

    WITH increment AS (
        SELECT
            read.desk,
            membership.dimension::dimension,
            membership.key,
            (read.posted_at AT TIME ZONE 'America/New_York')::date AS day,
            count(*) FILTER (WHERE result = 'HIT') AS hit_count,
            count(*) FILTER (WHERE result = 'MISS') AS miss_count,
            count(*) FILTER (WHERE result = 'FLAT') AS flat_count,
            count(*) FILTER (WHERE result <> 'FLAT' AND move_pct > 0) AS rise_count,
            sum(CASE direction WHEN 'BULL' THEN move_pct ELSE -move_pct END) AS move_sum
        FROM new_grade
        JOIN read ON read.id = new_grade.read_id
        CROSS JOIN LATERAL (VALUES
            ('OVERALL', ''),
            ('MARKET', read.market_id),
            ('STRENGTH', (least(strength / 25, 3) * 25)::text),
            ('DIRECTION', direction::text),
            ('MARKET_CLOSED', (was_market_closed OR was_market_closed_at_24h)::text),
            ('REPEAT', is_repeat::text)
        ) AS membership (dimension, key)
        GROUP BY 1, 2, 3, 4
    ), daily AS (
        INSERT INTO daily_grade_total AS total (
            desk, dimension, key, day,
            hit_count, miss_count, flat_count, rise_count, directional_move_pct_sum
        )
        SELECT * FROM increment
        ON CONFLICT (desk, dimension, day, key) DO UPDATE SET {additions}
    )
    INSERT INTO grade_total AS total (
        desk, dimension, key,
        hit_count, miss_count, flat_count, rise_count, directional_move_pct_sum
    )
    SELECT
        desk, dimension, key,
        sum(hit_count), sum(miss_count), sum(flat_count), sum(rise_count), sum(move_sum)
    FROM increment
    GROUP BY desk, dimension, key
    ON CONFLICT (desk, dimension, key) DO UPDATE SET {additions};
    RETURN NULL;
END $$;

CREATE TRIGGER count_new_grades AFTER INSERT ON grade REFERENCING NEW TABLE AS new_grade
    FOR EACH STATEMENT EXECUTE FUNCTION count_new_grades();
"""

TOTAL_COLUMNS = ["hit_count", "miss_count", "flat_count", "rise_count", "directional_move_pct_sum"]


def upgrade() -> None:
    additions = ", ".join(f"{name} = total.{name} + excluded.{name}" for name in TOTAL_COLUMNS)
    op.execute(PROTECT_RECORD)
    op.execute(ADD_PENDING_GRADES)
    op.execute(COUNT_NEW_GRADES.format(additions=additions))


def downgrade() -> None:
    op.execute(
        "DROP FUNCTION count_new_grades, add_pending_grade, refuse_graded_read_change, "
        "refuse_record_change CASCADE"
    )
