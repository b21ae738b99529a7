"""Thesis items that follow each resident's position in the course."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.core.files.base import ContentFile
from django.utils import timezone

from countersign.accounts.course import get_course_year
from countersign.accounts.models import ResidentProfile
from countersign.core.uploads.validation import validate_upload
from countersign.reviews.services.feedback import build_feedback
from countersign.thesis.models import ThesisCategory as Category
from countersign.thesis.models import ThesisItem, ThesisStatus
from countersign.thesis.services import store_version
from dev.sample_files import build_image, build_pdf

TOPICS = [
    "Drains after hernia repair",
    "Early feeding after bowel anastomosis",
    "Alvarado score in adults",
    "Negative-pressure dressings in diabetic foot",
    "Predicting a difficult cholecystectomy",
    "Hypocalcaemia after thyroidectomy",
    "Skin staples and wound infection",
    "Kangaroo care and weight gain",
    "Iron deficiency in febrile seizures",
    "Warning signs in paediatric dengue",
    "Zinc in acute diarrhoea",
]

# A review is the status that it leads to, and its comment.
Review = tuple[ThesisStatus, str]
ACCEPTED = (ThesisStatus.ACCEPTED, "")
SYNOPSIS_REVIEWS = (
    (ThesisStatus.REVISE, "State one primary outcome and move the rest to secondary objectives."),
    (ThesisStatus.UNDER_REVIEW, "The consent form is also needed in Marathi and Hindi."),
    (ThesisStatus.REVISE, "Nearly there. Add the exclusion criteria and the translated forms."),
    (ThesisStatus.ACCEPTED, "Clear and feasible. Send it to the ethics committee."),
)
SAMPLE_SIZE_REVIEW = (ThesisStatus.REVISE, "Recheck the sample size against the dropout rate.")
POSTER_REVIEW = (ThesisStatus.UNDER_REVIEW, "Good layout. Add the presentation certificate too.")


@dataclass(frozen=True)
class Milestone:
    course_year: int
    # In that year of the course. A senior resident reached the milestone whole years earlier.
    days_ago: int
    category: Category
    title: str
    extension: str = "pdf"
    reviews: tuple[Review, ...] = (ACCEPTED,)


def build_milestones(topic: str) -> list[Milestone]:
    return [
        Milestone(1, 90, Category.BCLS_CERTIFICATE, "BCLS provider course", "jpg"),
        Milestone(1, 50, Category.SYNOPSIS, topic, reviews=SYNOPSIS_REVIEWS),
        Milestone(1, 2, Category.ETHICS_CLEARANCE, "Committee approval", "jpg", reviews=()),
        Milestone(2, 240, Category.RESEARCH_METHODOLOGY_CERTIFICATE, "Biomedical research course"),
        Milestone(2, 200, Category.ETHICS_COURSE_CERTIFICATE, "Good clinical practice"),
        Milestone(2, 9, Category.REVIEW, "Second progress review", reviews=(SAMPLE_SIZE_REVIEW,)),
        Milestone(2, 6, Category.POSTER_PRESENTATION, "State conference", "png", (POSTER_REVIEW,)),
        Milestone(3, 300, Category.ACLS_CERTIFICATE, "ACLS provider course"),
        Milestone(3, 120, Category.DRP_CERTIFICATE, "District posting completion"),
        Milestone(3, 4, Category.FINAL_THESIS, topic, reviews=()),
    ]


def upload_version(item: ThesisItem, extension: str, uploaded_at: datetime) -> None:
    item.version += 1
    item.status = ThesisStatus.UPLOADED
    item.uploaded_at = uploaded_at
    item.save()
    image_format = {"jpg": "JPEG", "png": "PNG"}.get(extension)
    content = build_image(image_format, item.title) if image_format else build_pdf(item.title)
    store_version(item, validate_upload(ContentFile(content, f"{item.title}.{extension}")))


def review_version(item: ThesisItem, review: Review, reviewed_at: datetime) -> None:
    """The guide decides. A comment comes from the co-guide or HOD where there is one."""
    item.status, comment = review
    is_decision = item.status != ThesisStatus.UNDER_REVIEW
    supervisions = item.resident.supervisions.select_related("faculty")
    feedback = build_feedback(
        supervisions.order_by("-is_guide" if is_decision else "is_guide", "is_hod")[0],
        thesis_item=item,
        thesis_version=item.version,
        thesis_decision=item.status if is_decision else None,
        comment=comment,
        created_at=reviewed_at,
    )
    feedback.save()
    if is_decision:
        item.decided_at = reviewed_at
        item.decided_by_name = feedback.faculty_name
        item.decision_comment = comment


def create_item(resident: ResidentProfile, milestone: Milestone, years_ago: int) -> None:
    event_time = timezone.now() - timedelta(days=milestone.days_ago + 365 * years_ago)
    item = ThesisItem(
        resident=resident,
        category=milestone.category,
        title=milestone.title,
        version=0,
        created_at=event_time,
    )
    upload_version(item, milestone.extension, event_time)
    reviews = list(milestone.reviews)
    if years_ago and ThesisStatus.ACCEPTED not in dict(reviews):
        reviews.append(ACCEPTED)
    for review in reviews:
        if item.status == ThesisStatus.REVISE:
            event_time += timedelta(days=6)
            upload_version(item, milestone.extension, event_time)
        event_time += timedelta(days=3, minutes=-47)
        review_version(item, review, event_time)
    item.archived = years_ago > 0 and milestone.category == Category.BCLS_CERTIFICATE
    item.save()


def create_demo_thesis_items(residents: list[ResidentProfile]) -> None:
    for resident, topic in zip(residents, TOPICS, strict=False):
        for milestone in build_milestones(topic):
            years_ago = get_course_year(resident) - milestone.course_year
            if years_ago >= 0:
                create_item(resident, milestone, years_ago)
