import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("colleges", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Specialty",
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
                ("name", models.CharField(max_length=200)),
                ("degree", models.CharField(max_length=20)),
                ("course_years", models.PositiveSmallIntegerField()),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("name", "degree", "course_years"), name="specialty_is_unique"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="DepartmentSpecialty",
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
                    "department",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="offerings",
                        to="colleges.department",
                    ),
                ),
                (
                    "specialty",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="offerings",
                        to="curriculum.specialty",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("department", "specialty"), name="offering_is_unique"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="CompetencyItem",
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
                ("code", models.CharField(max_length=40)),
                ("title", models.CharField(max_length=200)),
                (
                    "category",
                    models.CharField(
                        choices=[
                            ("knowledge", "Knowledge"),
                            ("skill", "Skill"),
                            ("procedure", "Procedure"),
                            ("diagnostic", "Diagnostic"),
                        ],
                        max_length=20,
                    ),
                ),
                ("required_observed", models.PositiveSmallIntegerField(default=0)),
                ("required_assisted", models.PositiveSmallIntegerField(default=0)),
                ("required_performed", models.PositiveSmallIntegerField(default=0)),
                ("required_sessions", models.PositiveSmallIntegerField(default=0)),
                (
                    "count_source",
                    models.CharField(
                        choices=[
                            ("curriculum", "Curriculum"),
                            ("default", "Default"),
                            ("starter", "Starter"),
                            ("college", "College"),
                        ],
                        max_length=20,
                    ),
                ),
                ("is_active", models.BooleanField(default=True)),
                (
                    "origin",
                    models.CharField(
                        choices=[("dataset", "Dataset"), ("file", "File"), ("form", "Form")],
                        default="form",
                        max_length=20,
                    ),
                ),
                (
                    "college",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="colleges.college",
                    ),
                ),
                (
                    "specialty",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="competency_items",
                        to="curriculum.specialty",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("college", "specialty", "code"), name="competency_code_is_unique"
                    ),
                    models.CheckConstraint(
                        condition=models.Q(
                            ("required_assisted", 0),
                            ("required_observed", 0),
                            ("required_performed", 0),
                            ("required_sessions", 0),
                            _negated=True,
                        ),
                        name="competency_has_required_count",
                    ),
                ],
            },
        ),
        migrations.CreateModel(
            name="DeletedCompetencyCode",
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
                ("code", models.CharField(max_length=40)),
                (
                    "college",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="colleges.college",
                    ),
                ),
                (
                    "specialty",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="curriculum.specialty",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("college", "specialty", "code"), name="deleted_code_is_unique"
                    )
                ]
            },
        ),
    ]
