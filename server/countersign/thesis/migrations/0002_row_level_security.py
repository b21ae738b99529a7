from django.db import migrations

from countersign.core.policies import (
    IS_OWN,
    IS_REVIEWABLE,
    IS_VISIBLE,
    create_immutability_trigger,
    create_policies,
)


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_row_level_security"), ("thesis", "0001_initial")]

    operations = [
        create_policies(
            "thesis_thesisitem",
            select=IS_VISIBLE,
            insert=f"{IS_OWN} AND status = 'uploaded'",
            update=f"{IS_OWN} OR {IS_REVIEWABLE}",
            delete=IS_OWN,
        ),
        create_immutability_trigger("thesis_thesisitem", condition="OLD.archived"),
    ]
