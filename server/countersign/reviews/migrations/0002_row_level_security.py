from django.db import migrations

from countersign.core.policies import CURRENT_USER_ID, IS_OWN, IS_VISIBLE, create_policies

# The targets' own policies apply to these subqueries, so a draft entry gives NULL.
TARGET_RESIDENT_ID = """coalesce(
    (SELECT entry.resident_id FROM logbook_logentry entry WHERE entry.id = entry_id),
    (SELECT item.resident_id FROM thesis_thesisitem item WHERE item.id = thesis_item_id)
)"""


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_row_level_security"), ("reviews", "0001_initial")]

    operations = [
        create_policies(
            "reviews_feedback",
            select=IS_VISIBLE,
            insert=f"faculty_id = {CURRENT_USER_ID} AND NOT {IS_OWN} AND {IS_VISIBLE}"
            f" AND resident_id = {TARGET_RESIDENT_ID}",
        ),
    ]
