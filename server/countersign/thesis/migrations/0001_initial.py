import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="ThesisItem",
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
                (
                    "category",
                    models.CharField(
                        choices=[
                            ("synopsis", "Synopsis"),
                            ("review", "Review"),
                            ("ethics_clearance", "Ethics clearance"),
                            ("paper_presentation", "Paper presentation"),
                            ("poster_presentation", "Poster presentation"),
                            ("publication", "Publication"),
                            ("final_thesis", "Final thesis"),
                            (
                                "research_methodology_certificate",
                                "Research methodology certificate",
                            ),
                            ("ethics_course_certificate", "Ethics course certificate"),
                            ("bcls_certificate", "BCLS certificate"),
                            ("acls_certificate", "ACLS certificate"),
                            ("drp_certificate", "DRP completion certificate"),
                        ],
                        max_length=40,
                    ),
                ),
                ("title", models.CharField(max_length=200)),
                (
                    "version",
                    models.PositiveIntegerField(
                        default=1, help_text="The latest version's number."
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("uploaded", "Uploaded"),
                            ("under_review", "Under review"),
                            ("accepted", "Accepted"),
                            ("revise", "Revise"),
                        ],
                        default="uploaded",
                        max_length=20,
                    ),
                ),
                ("archived", models.BooleanField(default=False)),
                ("uploaded_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "decided_at",
                    models.DateTimeField(
                        help_text="When the latest version was accepted or sent back.", null=True
                    ),
                ),
                ("decided_by_name", models.CharField(blank=True, max_length=200)),
                ("decision_comment", models.TextField(blank=True)),
                (
                    "revision",
                    models.PositiveIntegerField(
                        default=1, help_text="Increases with every edit, version and decision."
                    ),
                ),
                (
                    "resident",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="thesis_items",
                        to="accounts.residentprofile",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="ThesisVersion",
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
                ("number", models.PositiveIntegerField()),
                ("file_path", models.CharField(max_length=200)),
                ("file_name", models.CharField(max_length=200)),
                ("content_type", models.CharField(max_length=40)),
                ("size", models.PositiveIntegerField(help_text="In bytes.")),
                (
                    "item",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="versions",
                        to="thesis.thesisitem",
                    ),
                ),
            ],
            options={
                "ordering": ["-number"],
            },
        ),
        migrations.AddConstraint(
            model_name="thesisitem",
            constraint=models.CheckConstraint(
                condition=models.Q(("archived", False), ("status", "accepted"), _connector="OR"),
                name="archived_thesis_item_is_accepted",
            ),
        ),
        migrations.AddConstraint(
            model_name="thesisversion",
            constraint=models.UniqueConstraint(
                fields=("item", "number"), name="thesis_version_is_unique"
            ),
        ),
    ]
