from importlib import import_module

from django.db import migrations, models

# A designation is part of its signature.
REPLACE_SIGN_OFF_FUNCTION = """
CREATE OR REPLACE FUNCTION check_month_sign_offs() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    actor_id uuid := get_current_user_id();
    -- The policy has already limited the row to the actor's own residents.
    is_hod boolean := EXISTS (SELECT FROM accounts_user WHERE id = actor_id AND role = 'hod');
    changes_verification boolean :=
        (NEW.status, NEW.pending_since, NEW.done_at, NEW.hod_id, NEW.hod_name)
        IS DISTINCT FROM (OLD.status, OLD.pending_since, OLD.done_at, OLD.hod_id, OLD.hod_name)
        OR NEW.hod_designation <> OLD.hod_designation;
    changes_guide_sign_off boolean := (NEW.guide_signed_off_at, NEW.guide_name)
        IS DISTINCT FROM (OLD.guide_signed_off_at, OLD.guide_name)
        OR NEW.guide_designation <> OLD.guide_designation;
    is_allowed boolean;
BEGIN
    IF (NEW.resident_id, NEW.month) <> (OLD.resident_id, OLD.month) THEN
        is_allowed := false;
    ELSIF NEW.status = 'pending' AND NEW.hod_name = '' AND NEW.guide_name = ''
        AND NEW.hod_designation = '' AND NEW.guide_designation = ''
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
"""

INITIAL_POLICIES = import_module("countersign.logbook.migrations.0002_row_level_security")
RESTORE_SIGN_OFF_TRIGGER = [
    "DROP FUNCTION check_month_sign_offs CASCADE",
    INITIAL_POLICIES.CREATE_SIGN_OFF_TRIGGER,
]


class Migration(migrations.Migration):
    dependencies = [
        ("logbook", "0004_transition_trigger"),
    ]

    operations = [
        migrations.AddField(
            model_name="monthlyverification",
            name="guide_designation",
            field=models.CharField(blank=True, db_default="", default="", max_length=200),
        ),
        migrations.AddField(
            model_name="monthlyverification",
            name="hod_designation",
            field=models.CharField(blank=True, db_default="", default="", max_length=200),
        ),
        migrations.RunSQL(REPLACE_SIGN_OFF_FUNCTION, RESTORE_SIGN_OFF_TRIGGER),
    ]
