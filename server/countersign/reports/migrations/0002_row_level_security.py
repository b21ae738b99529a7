from django.db import migrations

from countersign.core.policies import (
    CURRENT_USER_ID,
    IS_OWN,
    IS_VISIBLE,
    create_immutability_trigger,
    create_policies,
)

LIMIT_UPDATES_TO_REVOCATION = """
REVOKE UPDATE ON reports_logbookexport FROM countersign_api;
GRANT UPDATE (revoked_at, updated_at) ON reports_logbookexport TO countersign_api;
"""


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_row_level_security"), ("reports", "0001_initial")]

    operations = [
        create_policies(
            "reports_logbookexport",
            select=IS_VISIBLE,
            insert=f"exporter_id = {CURRENT_USER_ID} AND {IS_VISIBLE}",
            update=IS_OWN,
        ),
        migrations.RunSQL(LIMIT_UPDATES_TO_REVOCATION, migrations.RunSQL.noop),
        create_immutability_trigger(
            "reports_logbookexport", condition="OLD.revoked_at IS NOT NULL"
        ),
    ]
