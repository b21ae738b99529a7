from django.db import migrations

from countersign.core.policies import IS_OWN, IS_VISIBLE, create_policies


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_row_level_security"), ("postings", "0001_initial")]

    operations = [
        create_policies(
            "postings_drpposting", select=IS_VISIBLE, insert=IS_OWN, update=IS_OWN, delete=IS_OWN
        ),
        create_policies(
            "postings_rotation", select=IS_VISIBLE, insert=IS_OWN, update=IS_OWN, delete=IS_OWN
        ),
    ]
