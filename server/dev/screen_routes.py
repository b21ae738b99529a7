"""Gives the screen tests a session for each role and the ids that their paths need."""

import secrets
from dataclasses import asdict
from uuid import UUID, uuid4

from dateutil.relativedelta import relativedelta
from django.db.models import QuerySet
from django.http import HttpRequest, JsonResponse
from django.views.decorators.csrf import csrf_exempt

from countersign.accounts.models import AccountStatus, User, UserRole
from countersign.accounts.services.sessions import start_session
from countersign.core.dates import get_today
from countersign.core.models import BaseModel
from countersign.core.row_level_security import bypass_row_level_security
from countersign.logbook.models import EntryStatus, LogEntry, MonthlyVerification
from countersign.postings.models import DrpPosting
from countersign.thesis.models import ThesisItem, ThesisStatus
from dev.people import CollegeBuilder, read_demo_email
from dev.sample_college import create_sample_college

ROLES = ("resident", "guide", "hod", "admin", "applicant")


@csrf_exempt
def create_demo_sessions(request: HttpRequest) -> JsonResponse:
    with bypass_row_level_security():
        users = {role: User.objects.get(email=read_demo_email(role)) for role in ROLES}
        users["registrant"] = User.objects.create(
            email=f"{uuid4()}@example.edu",
            mobile="+919876543210",
            role=UserRole.RESIDENT,
            status=AccountStatus.PENDING_LINK,
        )
        users["new_admin"] = create_new_college_admin()
        return build_response(users)


def create_new_college_admin() -> User:
    suffix = secrets.token_hex(4)
    builder = CollegeBuilder(f"New Medical College {suffix}", f"{suffix}.example.edu")
    builder.college.privacy_contact = ""
    builder.college.save()
    return builder.create_user("Ramesh Kulkarni", UserRole.ADMIN)


@csrf_exempt
def create_empty_college_sessions(request: HttpRequest) -> JsonResponse:
    with bypass_row_level_security():
        records = vars(create_sample_college())
        return build_response({role: records[role] for role in ROLES if role in records})


def build_response(users: dict[str, User]) -> JsonResponse:
    sessions = {
        role: {"user_id": user.id, **asdict(start_session(user))} for role, user in users.items()
    }
    return JsonResponse({"sessions": sessions, "params": get_path_params(users["resident"])})


def get_first_id(records: QuerySet[BaseModel]) -> UUID | None:
    return records.values_list("id", flat=True).first()


def get_path_params(user: User) -> dict[str, UUID | int | None]:
    """A value is None when the resident `user` has no such record."""
    resident = user.resident_profile
    entries = LogEntry.objects.filter(resident=resident).order_by("-activity_date")
    procedures = entries.exclude(role=None).exclude(competency=None)
    months = MonthlyVerification.objects.filter(resident=resident).order_by("-month")
    thesis_items = ThesisItem.objects.filter(resident=resident, archived=False)
    items = resident.specialty.competency_items.filter(college=user.college)
    last_quarter_date = get_today() - relativedelta(months=3)
    return {
        "resident": user.id,
        "faculty": resident.guide_id,
        "department": user.department_id,
        "specialty": resident.specialty_id,
        "competency": procedures.values_list("competency_id", flat=True).first(),
        "unused_competency": get_first_id(items.filter(entries=None)),
        "verified_entry": get_first_id(procedures.filter(status=EntryStatus.VERIFIED)),
        "submitted_entry": get_first_id(entries.filter(status=EntryStatus.SUBMITTED)),
        "returned_entry": get_first_id(entries.filter(status=EntryStatus.RETURNED)),
        "attachment_entry": get_first_id(entries.exclude(attachment_path=None)),
        "month": get_first_id(months),
        "posting": get_first_id(DrpPosting.objects.filter(resident=resident).order_by("end_date")),
        "thesis_item": get_first_id(thesis_items.filter(status=ThesisStatus.UNDER_REVIEW)),
        "accepted_thesis_item": get_first_id(thesis_items.filter(status=ThesisStatus.ACCEPTED)),
        "year": last_quarter_date.year,
        "quarter": (last_quarter_date.month + 2) // 3,
    }
