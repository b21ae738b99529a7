import csv
from pathlib import Path

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

DATASET_PATH = Path(__file__).parents[1] / "data" / "specialties.csv"


def create_specialties(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Uses no application code, and only the columns that the model has at this migration."""
    model = apps.get_model("curriculum", "Specialty")
    with DATASET_PATH.open(encoding="utf-8", newline="") as file:
        specialties = [
            model(name=row["name"], degree=row["degree"], course_years=row["course_years"])
            for row in csv.DictReader(file)
        ]
    model.objects.bulk_create(specialties, ignore_conflicts=True)


class Migration(migrations.Migration):
    dependencies = [("curriculum", "0002_row_level_security")]

    operations = [migrations.RunPython(create_specialties, migrations.RunPython.noop)]
