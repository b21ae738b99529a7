from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

from countersign.curriculum.dataset import load_specialties


def create_specialties(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    load_specialties(apps.get_model("curriculum", "Specialty"))


class Migration(migrations.Migration):
    dependencies = [("curriculum", "0002_row_level_security")]

    operations = [migrations.RunPython(create_specialties, migrations.RunPython.noop)]
