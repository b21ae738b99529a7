import uuid

import django.db.models.deletion
import django.utils.timezone
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("curriculum", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="LogEntry",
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
                    "type",
                    models.CharField(
                        choices=[
                            ("case_presentation", "Case presentation"),
                            ("journal_club", "Journal club"),
                            ("seminar", "Seminar"),
                            ("grand_rounds", "Grand rounds"),
                            ("teaching", "Teaching"),
                            ("procedure", "Procedure"),
                            ("diagnostic", "Diagnostic"),
                        ],
                        max_length=20,
                    ),
                ),
                ("activity_date", models.DateField()),
                ("week_start", models.DateField()),
                ("title", models.CharField(max_length=200)),
                (
                    "role",
                    models.CharField(
                        choices=[
                            ("observed", "Observed"),
                            ("assisted", "Assisted"),
                            ("performed", "Performed"),
                        ],
                        max_length=20,
                        null=True,
                    ),
                ),
                ("patient_ref", models.CharField(blank=True, max_length=200)),
                ("notes", models.TextField(blank=True)),
                ("diagnosis", models.CharField(blank=True, max_length=200)),
                (
                    "supervision_level",
                    models.CharField(
                        choices=[("supervised", "Supervised"), ("independent", "Independent")],
                        max_length=20,
                        null=True,
                    ),
                ),
                (
                    "participation_type",
                    models.CharField(
                        choices=[("presented", "Presented"), ("attended", "Attended")],
                        max_length=20,
                        null=True,
                    ),
                ),
                ("citation", models.TextField(blank=True)),
                ("audience", models.CharField(blank=True, max_length=200)),
                ("attachment_path", models.CharField(max_length=200, null=True)),
                ("attachment_name", models.CharField(max_length=200, null=True)),
                ("attachment_content_type", models.CharField(max_length=40, null=True)),
                ("attachment_size", models.PositiveIntegerField(null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("draft", "Draft"),
                            ("submitted", "Submitted"),
                            ("returned", "Returned"),
                            ("verified", "Verified"),
                        ],
                        default="draft",
                        max_length=20,
                    ),
                ),
                (
                    "revision",
                    models.PositiveIntegerField(
                        default=1, help_text="Increases with every change."
                    ),
                ),
                ("submitted_at", models.DateTimeField(null=True)),
                ("withdrawn_at", models.DateTimeField(null=True)),
                ("score", models.PositiveSmallIntegerField(null=True)),
                ("verified_at", models.DateTimeField(null=True)),
                ("verifier_name", models.CharField(blank=True, max_length=200)),
                ("verifier_designation", models.CharField(blank=True, max_length=200)),
                (
                    "competency",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="entries",
                        to="curriculum.competencyitem",
                    ),
                ),
                (
                    "resident",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="entries",
                        to="accounts.residentprofile",
                    ),
                ),
                (
                    "verified_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="EntryEvent",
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
                    "action",
                    models.CharField(
                        choices=[
                            ("submitted", "Submitted"),
                            ("resubmitted", "Resubmitted"),
                            ("verified", "Verified"),
                            ("bulk_verified", "Bulk Verified"),
                            ("returned", "Returned"),
                            ("reopened", "Reopened"),
                            ("withdrawn", "Withdrawn"),
                        ],
                        max_length=20,
                    ),
                ),
                ("actor_name", models.CharField(max_length=200)),
                ("actor_role_label", models.CharField(max_length=40)),
                ("reason", models.TextField(blank=True)),
                (
                    "actor",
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
                        related_name="+",
                        to="accounts.residentprofile",
                    ),
                ),
                (
                    "entry",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="events",
                        to="logbook.logentry",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="MonthlyVerification",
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
                ("month", models.DateField(help_text="The first day of the month.")),
                (
                    "status",
                    models.CharField(
                        choices=[("pending", "Pending"), ("done", "Done")],
                        default="pending",
                        max_length=20,
                    ),
                ),
                ("pending_since", models.DateField(null=True)),
                ("done_at", models.DateTimeField(null=True)),
                ("hod_name", models.CharField(blank=True, max_length=200)),
                ("guide_signed_off_at", models.DateTimeField(null=True)),
                ("guide_name", models.CharField(blank=True, max_length=200)),
                (
                    "hod",
                    models.ForeignKey(
                        null=True,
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
                        related_name="months",
                        to="accounts.residentprofile",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="MonthEvent",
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
                    "action",
                    models.CharField(
                        choices=[
                            ("verified", "Verified"),
                            ("guide_signed_off", "Guide Signed Off"),
                            ("reopened", "Reopened"),
                        ],
                        max_length=20,
                    ),
                ),
                ("actor_name", models.CharField(max_length=200)),
                (
                    "actor",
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
                        related_name="+",
                        to="accounts.residentprofile",
                    ),
                ),
                (
                    "verification",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="events",
                        to="logbook.monthlyverification",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.AddIndex(
            model_name="logentry",
            index=models.Index(
                fields=["resident", "competency", "role", "status"], name="entry_by_competency"
            ),
        ),
        migrations.AddIndex(
            model_name="logentry",
            index=models.Index(
                fields=["resident", "activity_date", "created_at", "id"],
                include=["status", "withdrawn_at", "type", "score", "competency"],
                name="entry_by_date",
            ),
        ),
        migrations.AddIndex(
            model_name="logentry",
            index=models.Index(
                condition=models.Q(("status", "submitted")),
                fields=["resident", "activity_date", "created_at", "id"],
                include=["status", "withdrawn_at", "type"],
                name="entry_submitted_by_date",
            ),
        ),
        migrations.AddIndex(
            model_name="logentry",
            index=models.Index(
                fields=["resident", "week_start", "status"],
                include=("activity_date", "withdrawn_at"),
                name="entry_by_week",
            ),
        ),
        migrations.AddConstraint(
            model_name="logentry",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("role__isnull", False), ("type__in", ("procedure", "diagnostic"))),
                    models.Q(
                        models.Q(("type__in", ("procedure", "diagnostic")), _negated=True),
                        ("role__isnull", True),
                    ),
                    _connector="OR",
                ),
                name="entry_role_matches_type",
            ),
        ),
        migrations.AddConstraint(
            model_name="logentry",
            constraint=models.CheckConstraint(
                condition=models.Q(("score__range", (1, 5))), name="entry_score_is_in_range"
            ),
        ),
        migrations.AddConstraint(
            model_name="logentry",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(
                        ("status", "verified"),
                        ("verified_at__isnull", False),
                        ("verified_by__isnull", False),
                    ),
                    models.Q(
                        models.Q(("status", "verified"), _negated=True),
                        ("score", None),
                        ("verified_at", None),
                        ("verified_by", None),
                    ),
                    _connector="OR",
                ),
                name="entry_verification_matches_status",
            ),
        ),
        migrations.AddConstraint(
            model_name="monthlyverification",
            constraint=models.UniqueConstraint(
                fields=("resident", "month"), name="month_is_unique"
            ),
        ),
        migrations.AddConstraint(
            model_name="monthlyverification",
            constraint=models.CheckConstraint(
                condition=models.Q(("month__day", 1)), name="month_is_first_day"
            ),
        ),
    ]
