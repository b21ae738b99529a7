from django.db import migrations

from countersign.core.policies import ADMIN_COLLEGE_ID, CURRENT_USER_ID, create_policies

IS_ADMINISTERED = f"college_id = {ADMIN_COLLEGE_ID}"
IS_OWN_COLLEGE = f"college_id = (SELECT college_id FROM accounts_user WHERE id = {CURRENT_USER_ID})"
IS_ADMINISTERED_OFFERING = (
    f"department_id IN (SELECT id FROM colleges_department WHERE {IS_ADMINISTERED})"
)


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_row_level_security"), ("curriculum", "0001_initial")]

    operations = [
        create_policies("curriculum_specialty", select="true"),
        create_policies(
            "curriculum_departmentspecialty",
            select="true",
            insert=IS_ADMINISTERED_OFFERING,
            delete=IS_ADMINISTERED_OFFERING,
        ),
        create_policies(
            "curriculum_competencyitem",
            select=IS_OWN_COLLEGE,
            insert=IS_ADMINISTERED,
            update=IS_ADMINISTERED,
            delete=IS_ADMINISTERED,
        ),
        create_policies(
            "curriculum_deletedcompetencycode", select=IS_ADMINISTERED, insert=IS_ADMINISTERED
        ),
    ]
