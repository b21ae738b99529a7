from django.contrib.postgres.operations import BtreeGistExtension
from django.db import migrations

from countersign.core.policies import CURRENT_USER_ID, create_policies

# Roles belong to the cluster, so another database may have created this one, even concurrently.
# An owner to whom the role is already granted needs no CREATEROLE.
CREATE_ROLE = """
DO $$
BEGIN
    BEGIN
        IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'countersign_api') THEN
            CREATE ROLE countersign_api NOLOGIN NOBYPASSRLS;
        END IF;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END;
    BEGIN
        IF NOT pg_has_role(session_user, 'countersign_api', 'USAGE') THEN
            GRANT countersign_api TO SESSION_USER;
        END IF;
    EXCEPTION WHEN unique_violation THEN NULL;
    END;
END $$;
"""

CREATE_FUNCTIONS = """
CREATE FUNCTION get_current_user_id() RETURNS uuid LANGUAGE sql STABLE AS $$
    SELECT nullif(current_setting('app.user_id', true), '')::uuid
$$;

CREATE FUNCTION reject_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE integrity_constraint_violation
        USING MESSAGE = TG_NAME || ' rejects this ' || TG_OP || ' on ' || TG_TABLE_NAME;
END $$;
"""

IS_OWN_MUTATION = f"user_id = {CURRENT_USER_ID}"


class Migration(migrations.Migration):
    dependencies = [("core", "0001_initial")]

    operations = [
        BtreeGistExtension(),
        migrations.RunSQL(CREATE_ROLE, migrations.RunSQL.noop),
        migrations.RunSQL(CREATE_FUNCTIONS, "DROP FUNCTION get_current_user_id, reject_row_change"),
        create_policies("core_appliedmutation", select=IS_OWN_MUTATION, insert=IS_OWN_MUTATION),
    ]
