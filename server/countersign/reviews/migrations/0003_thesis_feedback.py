from django.db import migrations

from countersign.core.policies import IS_REVIEWABLE

CREATE_TRIGGERS = """
CREATE TRIGGER reject_insert_if_archived BEFORE INSERT ON reviews_feedback FOR EACH ROW
WHEN (NEW.thesis_item_id IS NOT NULL AND is_thesis_item_archived(NEW.thesis_item_id))
EXECUTE FUNCTION reject_row_change();

CREATE TRIGGER reject_change_if_archived BEFORE UPDATE OR DELETE ON reviews_feedback FOR EACH ROW
WHEN (is_thesis_item_archived(OLD.thesis_item_id)) EXECUTE FUNCTION reject_row_change();
"""

DROP_TRIGGERS = """
DROP TRIGGER reject_insert_if_archived ON reviews_feedback;
DROP TRIGGER reject_change_if_archived ON reviews_feedback;
"""

CREATE_DECISION_POLICY = f"""
CREATE POLICY restrict_thesis_decision ON reviews_feedback AS RESTRICTIVE FOR INSERT
TO countersign_api WITH CHECK (thesis_decision IS NULL OR {IS_REVIEWABLE})
"""

DROP_DECISION_POLICY = "DROP POLICY restrict_thesis_decision ON reviews_feedback"


class Migration(migrations.Migration):
    dependencies = [("reviews", "0002_row_level_security"), ("thesis", "0002_row_level_security")]

    operations = [
        migrations.RunSQL(CREATE_TRIGGERS, DROP_TRIGGERS),
        migrations.RunSQL(CREATE_DECISION_POLICY, DROP_DECISION_POLICY),
    ]
