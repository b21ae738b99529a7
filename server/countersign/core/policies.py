"""
Building blocks of the migrations that create row-level security policies.

Applied migrations depend on this module: add to it, and leave existing definitions unchanged.
The `accounts` migrations define the SQL functions. Each call is a subquery, which PostgreSQL
evaluates once per statement instead of once per row.
"""

from django.db import migrations

from countersign.core.row_level_security import API_ROLE

CURRENT_USER_ID = "(SELECT get_current_user_id())"
ADMIN_COLLEGE_ID = "(SELECT get_admin_college_id())"

IS_OWN = f"resident_id = {CURRENT_USER_ID}"
IS_VISIBLE = "resident_id IN (SELECT get_visible_resident_ids())"
IS_REVIEWABLE = "resident_id IN (SELECT get_reviewable_resident_ids())"
IS_HEADED = "resident_id IN (SELECT get_headed_resident_ids())"


def create_policies(
    table: str,
    *,
    select: str = "false",
    insert: str = "false",
    update: str = "false",
    update_check: str | None = None,
    delete: str = "false",
) -> migrations.RunSQL:
    """
    Enables row-level security on `table` with one SQL condition per command.

    `update` applies to the existing row and `update_check` (default: `update`) to the new row.
    """
    clauses = {
        "select": f"USING ({select})",
        "insert": f"WITH CHECK ({insert})",
        "update": f"USING ({update}) WITH CHECK ({update_check or update})",
        "delete": f"USING ({delete})",
    }
    return migrations.RunSQL(
        sql=[
            f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY",
            f"GRANT SELECT, INSERT, UPDATE, DELETE ON {table} TO {API_ROLE}",
            *(
                f"CREATE POLICY allow_{command} ON {table} FOR {command} TO {API_ROLE} {clause}"
                for command, clause in clauses.items()
            ),
        ],
        reverse_sql=[
            *(f"DROP POLICY allow_{command} ON {table}" for command in clauses),
            f"REVOKE ALL ON {table} FROM {API_ROLE}",
            f"ALTER TABLE {table} DISABLE ROW LEVEL SECURITY",
        ],
    )


def create_immutability_trigger(table: str, *, condition: str = "true") -> migrations.RunSQL:
    """Rejects UPDATE and DELETE, for every role, of rows whose `OLD` values meet `condition`."""
    return migrations.RunSQL(
        sql=f"""
            CREATE TRIGGER reject_change BEFORE UPDATE OR DELETE ON {table}
            FOR EACH ROW WHEN ({condition}) EXECUTE FUNCTION reject_row_change()
        """,
        reverse_sql=f"DROP TRIGGER reject_change ON {table}",
    )
