from django.db import migrations

from countersign.core.policies import (
    ADMIN_COLLEGE_ID,
    CURRENT_USER_ID,
    create_immutability_trigger,
    create_policies,
)


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_row_level_security"), ("administration", "0001_initial")]

    operations = [
        create_policies(
            "administration_adminlogentry",
            select=f"college_id = {ADMIN_COLLEGE_ID}",
            insert=f"college_id = {ADMIN_COLLEGE_ID} AND actor_id = {CURRENT_USER_ID}",
        ),
        create_immutability_trigger("administration_adminlogentry"),
    ]
