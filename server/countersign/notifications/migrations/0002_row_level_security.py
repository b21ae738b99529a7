from django.db import migrations

from countersign.core.policies import CURRENT_USER_ID, create_policies

IS_RECIPIENT = f"user_id = {CURRENT_USER_ID}"
IS_OWN_DEVICE = f"device_id IN (SELECT id FROM notifications_devicetoken WHERE {IS_RECIPIENT})"

RESTRICT_UPDATED_COLUMNS = """
REVOKE UPDATE ON notifications_notification FROM countersign_api;
GRANT UPDATE (read, updated_at) ON notifications_notification TO countersign_api;
"""


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_row_level_security"), ("notifications", "0001_initial")]

    operations = [
        create_policies("notifications_notification", select=IS_RECIPIENT, update=IS_RECIPIENT),
        migrations.RunSQL(RESTRICT_UPDATED_COLUMNS, migrations.RunSQL.noop),
        create_policies("notifications_outgoingemail"),
        create_policies("notifications_devicetoken", select=IS_RECIPIENT, delete=IS_RECIPIENT),
        create_policies(
            "notifications_storedpushmessage", select=IS_OWN_DEVICE, delete=IS_OWN_DEVICE
        ),
    ]
