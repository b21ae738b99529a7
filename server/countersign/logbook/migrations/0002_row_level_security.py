from django.db import migrations

from countersign.core.policies import (
    CURRENT_USER_ID,
    IS_HEADED,
    IS_OWN,
    IS_REVIEWABLE,
    IS_VISIBLE,
    create_immutability_trigger,
    create_policies,
)

IS_OWN_ACTION = f"actor_id = {CURRENT_USER_ID} AND ({IS_OWN} OR {IS_REVIEWABLE})"

CREATE_TRANSITION_TRIGGER = """
CREATE FUNCTION check_entry_transition() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    review_columns text[] := ARRAY[
        'status', 'revision', 'score', 'verified_at', 'verified_by_id', 'verifier_name',
        'verifier_designation', 'updated_at'
    ];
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
    IF OLD.status IN ('submitted', 'verified')
        AND to_jsonb(NEW) - review_columns <> to_jsonb(OLD) - review_columns
    THEN
        RAISE integrity_constraint_violation
            USING MESSAGE = 'content cannot change while status is ' || OLD.status;
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER check_transition BEFORE UPDATE ON logbook_logentry
FOR EACH ROW EXECUTE FUNCTION check_entry_transition();
"""


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_row_level_security"), ("logbook", "0001_initial")]

    operations = [
        create_policies(
            "logbook_logentry",
            select=f"{IS_OWN} OR (status <> 'draft' AND {IS_VISIBLE})",
            insert=f"{IS_OWN} AND status IN ('draft', 'submitted')",
            update=f"({IS_OWN} AND status IN ('draft', 'returned') AND withdrawn_at IS NULL)"
            f" OR (status = 'submitted' AND {IS_REVIEWABLE})"
            f" OR (status = 'verified' AND {IS_HEADED})",
            update_check=f"({IS_OWN} AND status <> 'verified') OR ({IS_REVIEWABLE}"
            f" AND (status <> 'verified' OR verified_by_id = {CURRENT_USER_ID}))",
            delete=f"{IS_OWN} AND status = 'draft'",
        ),
        migrations.RunSQL(
            CREATE_TRANSITION_TRIGGER, "DROP FUNCTION check_entry_transition CASCADE"
        ),
        create_policies(
            "logbook_entryevent",
            select=IS_VISIBLE,
            insert=f"actor_id = {CURRENT_USER_ID} AND CASE"
            f" WHEN action IN ('submitted', 'resubmitted', 'withdrawn') THEN {IS_OWN}"
            f" WHEN action IN ('verified', 'returned') THEN {IS_REVIEWABLE}"
            f" ELSE {IS_HEADED} END",
        ),
        create_immutability_trigger("logbook_entryevent"),
        create_policies(
            "logbook_monthlyverification",
            select=IS_VISIBLE,
            update=f"{IS_OWN} OR {IS_REVIEWABLE}",
            update_check=f"({IS_OWN} AND status = 'pending' AND guide_signed_off_at IS NULL)"
            f" OR {IS_REVIEWABLE}",
        ),
        create_policies("logbook_monthevent", select=IS_VISIBLE, insert=IS_OWN_ACTION),
        create_immutability_trigger("logbook_monthevent"),
    ]
