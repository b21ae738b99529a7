from django.db import migrations

from countersign.core.policies import CURRENT_USER_ID, create_policies

IS_RECIPIENT = f"user_id = {CURRENT_USER_ID}"


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_row_level_security"), ("notifications", "0001_initial")]

    operations = [
        create_policies("notifications_notification", select=IS_RECIPIENT, update=IS_RECIPIENT),
        create_policies("notifications_outgoingemail"),
    ]
