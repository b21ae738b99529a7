from django.db import migrations

from countersign.core.policies import (
    IS_OWN,
    IS_REVIEWABLE,
    IS_VISIBLE,
    create_immutability_trigger,
    create_policies,
)

# The subqueries are subject to the policies of the item.
ITEM = "SELECT FROM thesis_thesisitem item WHERE item.id = item_id"

# A policy limits rows. This limits the columns that a resident and a reviewer each may change.
CREATE_UPDATE_TRIGGER = """
CREATE FUNCTION check_thesis_item_update() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    decision_columns text[] := ARRAY['status', 'decided_at', 'decided_by_name', 'decision_comment'];
    writable_columns text[] := ARRAY['revision', 'updated_at'] || CASE
        WHEN OLD.resident_id <> get_current_user_id() THEN decision_columns
        WHEN NEW.version = OLD.version + 1 AND NEW.status = 'uploaded' AND NEW.decided_at IS NULL
            THEN decision_columns || ARRAY['version', 'uploaded_at']
        WHEN OLD.status = 'accepted' THEN ARRAY['archived']
        ELSE ARRAY['title', 'category']
    END;
BEGIN
    IF to_jsonb(NEW) - writable_columns <> to_jsonb(OLD) - writable_columns THEN
        RAISE integrity_constraint_violation
            USING MESSAGE = 'this user may change only ' || writable_columns::text;
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER check_update BEFORE UPDATE ON thesis_thesisitem
FOR EACH ROW WHEN (current_user = 'countersign_api') EXECUTE FUNCTION check_thesis_item_update();
"""

CREATE_ARCHIVE_TRIGGERS = """
CREATE FUNCTION is_thesis_item_archived(item_id uuid) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT EXISTS (SELECT FROM thesis_thesisitem WHERE id = item_id AND archived)
$$;

CREATE TRIGGER reject_insert_if_archived BEFORE INSERT ON thesis_thesisversion
FOR EACH ROW WHEN (is_thesis_item_archived(NEW.item_id)) EXECUTE FUNCTION reject_row_change();

CREATE TRIGGER reject_delete_if_archived BEFORE DELETE ON thesis_thesisversion
FOR EACH ROW WHEN (is_thesis_item_archived(OLD.item_id)) EXECUTE FUNCTION reject_row_change();

CREATE TRIGGER reject_update BEFORE UPDATE ON thesis_thesisversion
FOR EACH ROW EXECUTE FUNCTION reject_row_change();
"""

DROP_ARCHIVE_TRIGGERS = """
DROP TRIGGER reject_update ON thesis_thesisversion;
DROP FUNCTION is_thesis_item_archived CASCADE;
"""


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
        migrations.RunSQL(CREATE_UPDATE_TRIGGER, "DROP FUNCTION check_thesis_item_update CASCADE"),
        create_policies(
            "thesis_thesisversion",
            select=f"EXISTS ({ITEM})",
            insert=f"EXISTS ({ITEM} AND {IS_OWN} AND item.version = number)",
        ),
        migrations.RunSQL(CREATE_ARCHIVE_TRIGGERS, DROP_ARCHIVE_TRIGGERS),
    ]
