import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("logbook", "0001_initial"),
        ("thesis", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Feedback",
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
                ("thesis_version", models.PositiveIntegerField(null=True)),
                (
                    "thesis_decision",
                    models.CharField(
                        choices=[
                            ("uploaded", "Uploaded"),
                            ("under_review", "Under review"),
                            ("accepted", "Accepted"),
                            ("revise", "Revise"),
                        ],
                        max_length=20,
                        null=True,
                    ),
                ),
                ("faculty_name", models.CharField(max_length=200)),
                ("faculty_role_label", models.CharField(max_length=40)),
                ("score", models.PositiveSmallIntegerField(null=True)),
                ("strengths", models.TextField(blank=True)),
                ("improvements", models.TextField(blank=True)),
                ("comment", models.TextField(blank=True)),
                (
                    "entry",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="feedback",
                        to="logbook.logentry",
                    ),
                ),
                (
                    "event",
                    models.OneToOneField(
                        help_text="The decision that this feedback accompanied.",
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="feedback",
                        to="logbook.entryevent",
                    ),
                ),
                (
                    "faculty",
                    models.ForeignKey(
                        db_index=False,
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
                        related_name="feedback",
                        to="accounts.residentprofile",
                    ),
                ),
                (
                    "thesis_item",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="feedback",
                        to="thesis.thesisitem",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(fields=["faculty", "created_at"], name="feedback_by_author"),
                    models.Index(
                        fields=["resident", "created_at", "id"], name="feedback_by_resident"
                    ),
                ],
                "constraints": [
                    models.CheckConstraint(
                        condition=models.Q(
                            models.Q(("entry__isnull", False), ("thesis_item__isnull", True)),
                            models.Q(("entry__isnull", True), ("thesis_item__isnull", False)),
                            _connector="OR",
                        ),
                        name="feedback_has_one_target",
                    ),
                    models.CheckConstraint(
                        condition=models.Q(("score__range", (1, 5))),
                        name="feedback_score_is_in_range",
                    ),
                ],
            },
        ),
    ]
