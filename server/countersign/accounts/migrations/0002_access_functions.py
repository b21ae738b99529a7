from django.db import migrations

# The API role sees only its own user's rows. Jobs, which run as the owner, see all.
CREATE_SUPERVISION_VIEW = """
CREATE VIEW accounts_supervision AS
SELECT faculty.id AS faculty_id,
       resident.id AS resident_id,
       profile.guide_id IS NOT DISTINCT FROM faculty.id AS is_guide,
       faculty.role = 'hod' AS is_hod
FROM accounts_user faculty
JOIN accounts_user resident ON resident.department_id = faculty.department_id
JOIN accounts_residentprofile profile ON profile.user_id = resident.id
WHERE faculty.status = 'active'
  AND faculty.role IN ('guide', 'hod')
  AND resident.approved_at IS NOT NULL
  AND (
      faculty.role = 'hod'
      OR profile.guide_id = faculty.id
      OR EXISTS (
          SELECT FROM accounts_coguidelink link
          WHERE link.resident_id = resident.id AND link.faculty_id = faculty.id
      )
  )
  AND (current_user <> 'countersign_api' OR faculty.id = get_current_user_id());

GRANT SELECT ON accounts_supervision TO countersign_api;
"""

CURRENT_ACTIVE_USER = "accounts_user WHERE id = get_current_user_id() AND status = 'active'"
SUPERVISED_IDS = (
    "SELECT resident_id FROM accounts_supervision WHERE faculty_id = get_current_user_id()"
)


def create_function(name: str, return_type: str, statement: str) -> migrations.RunSQL:
    # PL/pgSQL caches the query plan per connection, which a SQL function does not.
    return migrations.RunSQL(
        sql=f"""
            CREATE FUNCTION {name}() RETURNS {return_type}
            LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = public, pg_temp
            AS $$ BEGIN {statement}; END $$
        """,
        reverse_sql=f"DROP FUNCTION {name}",
    )


def create_id_function(name: str, query: str) -> migrations.RunSQL:
    return create_function(name, "uuid", f"RETURN ({query})")


def create_id_set_function(name: str, query: str) -> migrations.RunSQL:
    # The planner would call a function that returns an array, to estimate its length.
    return create_function(name, "SETOF uuid ROWS 50", f"RETURN QUERY {query}")


class Migration(migrations.Migration):
    dependencies = [("accounts", "0001_initial"), ("core", "0002_row_level_security")]

    operations = [
        migrations.RunSQL(CREATE_SUPERVISION_VIEW, "DROP VIEW accounts_supervision"),
        create_id_function(
            "get_admin_college_id",
            f"SELECT college_id FROM {CURRENT_ACTIVE_USER} AND role = 'admin'",
        ),
        create_id_function(
            "get_active_department_id", f"SELECT department_id FROM {CURRENT_ACTIVE_USER}"
        ),
        create_id_set_function(
            "get_administered_user_ids",
            "SELECT id FROM accounts_user WHERE college_id = (SELECT get_admin_college_id())",
        ),
        create_id_set_function(
            "get_visible_resident_ids", f"{SUPERVISED_IDS} UNION ALL SELECT get_current_user_id()"
        ),
        create_id_set_function(
            "get_reviewable_resident_ids", f"{SUPERVISED_IDS} AND (is_guide OR is_hod)"
        ),
        create_id_set_function("get_headed_resident_ids", f"{SUPERVISED_IDS} AND is_hod"),
    ]
