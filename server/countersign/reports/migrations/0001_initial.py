import uuid

import django.contrib.postgres.fields
import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models

import countersign.reports.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0003_row_level_security"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="LogbookExport",
            fields=[
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("updated_at", models.DateTimeField(auto_now=True)),
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("exporter_name", models.CharField(max_length=200)),
                (
                    "token",
                    models.CharField(
                        default=countersign.reports.models.generate_token,
                        max_length=32,
                        unique=True,
                    ),
                ),
                ("start_date", models.DateField()),
                ("end_date", models.DateField()),
                ("college_name", models.CharField(max_length=200)),
                ("registration_suffix", models.CharField(max_length=4)),
                ("entry_count", models.PositiveIntegerField()),
                (
                    "entry_ids",
                    django.contrib.postgres.fields.ArrayField(
                        base_field=models.UUIDField(), size=None
                    ),
                ),
                (
                    "revision_total",
                    models.PositiveBigIntegerField(help_text="The sum of the entries' revisions."),
                ),
                ("sha256", models.CharField(max_length=64)),
                ("revoked_at", models.DateTimeField(null=True)),
                (
                    "exporter",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "resident",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="exports",
                        to="accounts.residentprofile",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
