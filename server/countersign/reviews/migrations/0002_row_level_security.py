from django.db import migrations

from countersign.core.policies import CURRENT_USER_ID, IS_OWN, IS_VISIBLE, create_policies


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_row_level_security"), ("reviews", "0001_initial")]

    operations = [
        create_policies(
            "reviews_feedback",
            select=IS_VISIBLE,
            insert=f"faculty_id = {CURRENT_USER_ID} AND NOT {IS_OWN} AND {IS_VISIBLE}",
        ),
    ]
