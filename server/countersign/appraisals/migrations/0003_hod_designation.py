from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("appraisals", "0002_row_level_security"),
    ]

    operations = [
        migrations.AddField(
            model_name="appraisal",
            name="hod_designation",
            field=models.CharField(blank=True, db_default="", default="", max_length=200),
        ),
    ]
