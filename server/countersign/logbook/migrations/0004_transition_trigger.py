from django.db import migrations

# Comparing two rows is faster than converting both to JSON, and also covers any added column.
REPLACE_TRANSITION_FUNCTION = """
CREATE OR REPLACE FUNCTION check_entry_transition() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    unreviewed logbook_logentry := NEW;
BEGIN
    IF (OLD.status::text, NEW.status::text) NOT IN (
        ('draft', 'draft'), ('draft', 'submitted'),
        ('submitted', 'verified'), ('submitted', 'returned'),
        ('returned', 'returned'), ('returned', 'submitted'),
        ('verified', 'returned')
    ) THEN
        RAISE integrity_constraint_violation
            USING MESSAGE = 'status cannot change from ' || OLD.status || ' to ' || NEW.status;
    END IF;
    IF OLD.status IN ('submitted', 'verified') THEN
        unreviewed.status := OLD.status;
        unreviewed.revision := OLD.revision;
        unreviewed.score := OLD.score;
        unreviewed.verified_at := OLD.verified_at;
        unreviewed.verified_by_id := OLD.verified_by_id;
        unreviewed.verifier_name := OLD.verifier_name;
        unreviewed.verifier_designation := OLD.verifier_designation;
        unreviewed.updated_at := OLD.updated_at;
        IF unreviewed IS DISTINCT FROM OLD THEN
            RAISE integrity_constraint_violation
                USING MESSAGE = 'content cannot change while status is ' || OLD.status;
        END IF;
    END IF;
    RETURN NEW;
END $$;
"""


class Migration(migrations.Migration):
    dependencies = [("logbook", "0003_entry_status_index")]

    # Both versions of the function enforce the same rules, so reversing needs no statement.
    operations = [migrations.RunSQL(REPLACE_TRANSITION_FUNCTION, migrations.RunSQL.noop)]
