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

IS_GUIDED = f"""{IS_REVIEWABLE} AND resident_id IN (
    SELECT user_id FROM accounts_residentprofile WHERE guide_id = {CURRENT_USER_ID}
)"""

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

# A policy cannot tell which columns changed. Each signature is set only by its signer, and is
# cleared only by the HOD or by a submission into the month.
CREATE_SIGN_OFF_TRIGGER = """
CREATE FUNCTION check_month_sign_offs() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    actor_id uuid := get_current_user_id();
    -- The policy has already limited the row to the actor's own residents.
    is_hod boolean := EXISTS (SELECT FROM accounts_user WHERE id = actor_id AND role = 'hod');
    changes_verification boolean :=
        (NEW.status, NEW.pending_since, NEW.done_at, NEW.hod_id, NEW.hod_name)
        IS DISTINCT FROM (OLD.status, OLD.pending_since, OLD.done_at, OLD.hod_id, OLD.hod_name);
    changes_guide_sign_off boolean := (NEW.guide_signed_off_at, NEW.guide_name)
        IS DISTINCT FROM (OLD.guide_signed_off_at, OLD.guide_name);
    is_allowed boolean;
BEGIN
    IF (NEW.resident_id, NEW.month) <> (OLD.resident_id, OLD.month) THEN
        is_allowed := false;
    ELSIF NEW.status = 'pending' AND NEW.hod_name = '' AND NEW.guide_name = ''
        AND num_nonnulls(NEW.done_at, NEW.hod_id, NEW.guide_signed_off_at) = 0
    THEN
        is_allowed := is_hod OR NEW.resident_id = actor_id AND EXISTS (
            SELECT FROM logbook_logentry
            WHERE resident_id = NEW.resident_id AND status = 'submitted'
                AND activity_date >= NEW.month AND activity_date < NEW.month + interval '1 month'
        );
    ELSE
        is_allowed := (NOT changes_verification OR is_hod AND NEW.hod_id = actor_id)
            AND (NOT changes_guide_sign_off OR OLD.guide_signed_off_at IS NULL AND EXISTS (
                SELECT FROM accounts_residentprofile
                WHERE user_id = NEW.resident_id AND guide_id = actor_id
            ));
    END IF;
    IF is_allowed IS NOT true THEN
        RAISE integrity_constraint_violation
            USING MESSAGE = 'user ' || actor_id || ' cannot make this change to month ' || OLD.id;
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER check_sign_offs BEFORE UPDATE ON logbook_monthlyverification
FOR EACH ROW WHEN (current_user = 'countersign_api') EXECUTE FUNCTION check_month_sign_offs();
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
        ),
        migrations.RunSQL(CREATE_SIGN_OFF_TRIGGER, "DROP FUNCTION check_month_sign_offs CASCADE"),
        create_policies(
            "logbook_monthevent",
            select=IS_VISIBLE,
            insert=f"actor_id = {CURRENT_USER_ID} AND CASE action"
            f" WHEN 'verified' THEN {IS_HEADED}"
            f" WHEN 'guide_signed_off' THEN {IS_GUIDED}"
            f" WHEN 'reopened' THEN {IS_OWN} OR {IS_HEADED} END"
            " AND resident_id = (SELECT month.resident_id FROM logbook_monthlyverification AS month"
            " WHERE month.id = verification_id)",
        ),
        create_immutability_trigger("logbook_monthevent"),
    ]
