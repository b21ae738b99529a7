from django.db import migrations

from countersign.core.policies import ADMIN_COLLEGE_ID, CURRENT_USER_ID, IS_VISIBLE, create_policies

VISIBLE_IDS = "(SELECT get_visible_resident_ids())"
ADMINISTERED_IDS = "(SELECT get_administered_user_ids())"
IS_ADMINISTERED = f"college_id = {ADMIN_COLLEGE_ID}"
IS_DEPARTMENT_FACULTY = """(
    role IN ('guide', 'hod')
    AND approved_at IS NOT NULL
    AND department_id = (SELECT get_active_department_id())
)"""
CAN_WRITE_PROFILE = f"""
    user_id IN {ADMINISTERED_IDS}
    OR (
        guide_id IS NULL
        AND user_id = (
            SELECT id FROM accounts_user WHERE id = {CURRENT_USER_ID} AND approved_at IS NULL
        )
    )
"""

# A policy cannot compare the old row with the new one.
CREATE_PRIVILEGE_TRIGGER = """
CREATE TRIGGER reject_privilege_change BEFORE UPDATE ON accounts_user FOR EACH ROW
WHEN (
    current_user = 'countersign_api'
    AND (
        (NEW.role, NEW.status, NEW.approved_at, NEW.email)
            IS DISTINCT FROM (OLD.role, OLD.status, OLD.approved_at, OLD.email)
        OR (OLD.approved_at IS NOT NULL AND NEW.department_id IS DISTINCT FROM OLD.department_id)
    )
    AND get_admin_college_id() IS NULL
)
EXECUTE FUNCTION reject_row_change();

CREATE TRIGGER reject_college_change BEFORE UPDATE ON accounts_user FOR EACH ROW
WHEN (
    current_user = 'countersign_api'
    AND OLD.approved_at IS NOT NULL
    AND NEW.college_id IS DISTINCT FROM OLD.college_id
)
EXECUTE FUNCTION reject_row_change();
"""

DROP_PRIVILEGE_TRIGGER = """
DROP TRIGGER reject_privilege_change ON accounts_user;
DROP TRIGGER reject_college_change ON accounts_user;
"""


class Migration(migrations.Migration):
    dependencies = [("accounts", "0002_access_functions")]

    operations = [
        create_policies(
            "accounts_user",
            select=f"id = {CURRENT_USER_ID} OR {IS_ADMINISTERED} OR id IN {VISIBLE_IDS}"
            f" OR {IS_DEPARTMENT_FACULTY}",
            insert=IS_ADMINISTERED,
            update=f"id = {CURRENT_USER_ID} OR {IS_ADMINISTERED}",
        ),
        migrations.RunSQL(CREATE_PRIVILEGE_TRIGGER, DROP_PRIVILEGE_TRIGGER),
        create_policies(
            "accounts_residentprofile",
            select=f"user_id = {CURRENT_USER_ID} OR user_id IN {VISIBLE_IDS}"
            f" OR user_id IN {ADMINISTERED_IDS}",
            insert=CAN_WRITE_PROFILE,
            update=CAN_WRITE_PROFILE,
        ),
        create_policies(
            "accounts_coguidelink",
            select=f"{IS_VISIBLE} OR resident_id IN {ADMINISTERED_IDS}",
            insert=f"resident_id IN {ADMINISTERED_IDS}",
            delete=f"resident_id IN {ADMINISTERED_IDS}",
        ),
        create_policies("accounts_session", select=f"user_id = {CURRENT_USER_ID}"),
        create_policies("accounts_registration"),
        create_policies("accounts_onetimecode"),
    ]
