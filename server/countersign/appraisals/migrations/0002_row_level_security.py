from django.db import migrations

from countersign.core.policies import (
    CURRENT_USER_ID,
    IS_HEADED,
    IS_VISIBLE,
    create_immutability_trigger,
    create_policies,
)

IS_AUTHOR = f"hod_id = {CURRENT_USER_ID} AND {IS_HEADED}"


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_row_level_security"), ("appraisals", "0001_initial")]

    operations = [
        create_policies(
            "appraisals_appraisal",
            select=f"(status = 'submitted' AND {IS_VISIBLE}) OR {IS_HEADED}",
            insert=IS_AUTHOR,
            update=IS_HEADED,
            update_check=IS_AUTHOR,
        ),
        create_immutability_trigger("appraisals_appraisal", condition="OLD.status = 'submitted'"),
    ]
