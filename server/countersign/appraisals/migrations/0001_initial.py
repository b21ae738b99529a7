import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Appraisal",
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
                ("hod_name", models.CharField(max_length=200)),
                ("year", models.PositiveSmallIntegerField()),
                ("quarter", models.PositiveSmallIntegerField()),
                ("knowledge", models.PositiveSmallIntegerField(null=True)),
                ("skills", models.PositiveSmallIntegerField(null=True)),
                ("attitude", models.PositiveSmallIntegerField(null=True)),
                ("communication", models.PositiveSmallIntegerField(null=True)),
                ("aetcom_score", models.PositiveSmallIntegerField(null=True)),
                ("remarks", models.TextField(blank=True)),
                (
                    "status",
                    models.CharField(
                        choices=[("draft", "Draft"), ("submitted", "Submitted")],
                        default="draft",
                        max_length=20,
                    ),
                ),
                ("submitted_at", models.DateTimeField(null=True)),
                (
                    "hod",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
                (
                    "resident",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="appraisals",
                        to="accounts.residentprofile",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("resident", "year", "quarter"), name="one_appraisal_per_quarter"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("quarter__range", (1, 4))), name="quarter_is_in_range"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("knowledge__range", (1, 5)),
                            ("skills__range", (1, 5)),
                            ("attitude__range", (1, 5)),
                            ("communication__range", (1, 5)),
                            ("aetcom_score__range", (1, 5)),
                        ),
                        name="appraisal_scores_are_in_range",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("status", "draft"),
                            models.Q(
                                ("knowledge__isnull", False),
                                ("skills__isnull", False),
                                ("attitude__isnull", False),
                                ("communication__isnull", False),
                                ("aetcom_score__isnull", False),
                            ),
                            _connector="OR",
                        ),
                        name="submitted_appraisal_has_scores",
                    ),
                ],
            },
        ),
    ]
