from django.db import migrations

from countersign.core.policies import ADMIN_COLLEGE_ID, create_policies

IS_ADMINISTERED = f"college_id = {ADMIN_COLLEGE_ID}"


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_row_level_security"), ("colleges", "0001_initial")]

    operations = [
        create_policies("colleges_college", select="true", update=f"id = {ADMIN_COLLEGE_ID}"),
        create_policies(
            "colleges_department",
            select="true",
            insert=IS_ADMINISTERED,
            update=IS_ADMINISTERED,
            delete=IS_ADMINISTERED,
        ),
    ]
