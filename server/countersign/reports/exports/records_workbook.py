"""Every record of one resident, as a workbook with a sheet per kind of record."""

from countersign.accounts.models import ResidentProfile
from countersign.core.spreadsheets.writer import Sheet, write_workbook
from countersign.logbook.models import EntryEvent
from countersign.logbook.selectors.progress import get_competency_progress
from countersign.reports.exports.pdf_records import load_particulars
from countersign.reports.exports.selection import Selection
from countersign.reports.exports.sheets import build_sheet
from countersign.thesis.models import ThesisVersion


def write_records_workbook(resident: ResidentProfile) -> bytes:
    selection = Selection(resident)
    return write_workbook(
        [
            build_entry_sheet(resident),
            build_history_sheet(resident),
            build_feedback_sheet(resident),
            build_competency_sheet(resident),
            build_drp_sheet(selection),
            build_rotation_sheet(selection),
            build_thesis_sheet(resident),
            build_appraisal_sheet(selection),
            build_month_sheet(selection),
            build_profile_sheet(resident),
        ]
    )


def build_entry_sheet(resident: ResidentProfile) -> Sheet:
    return build_sheet(
        "Entries",
        resident.entries.prefetch_related("competency").order_by("activity_date", "created_at"),
        {
            "Date": lambda entry: entry.activity_date,
            "Type": lambda entry: entry.get_type_display(),
            "Title": lambda entry: entry.title,
            "Status": lambda entry: entry.get_status_display(),
            "Role": lambda entry: entry.get_role_display(),
            "Competency": lambda entry: entry.competency.code if entry.competency else None,
            "Supervision": lambda entry: entry.get_supervision_level_display(),
            "Participation": lambda entry: entry.get_participation_type_display(),
            "Diagnosis": lambda entry: entry.diagnosis,
            "Patient reference": lambda entry: entry.patient_ref,
            "Citation": lambda entry: entry.citation,
            "Audience": lambda entry: entry.audience,
            "Notes": lambda entry: entry.notes,
            "Attachment": lambda entry: entry.attachment_name,
            "Score": lambda entry: entry.score,
            "Verified by": lambda entry: entry.verifier_name,
            "Verified": lambda entry: entry.verified_at,
            "Withdrawn": lambda entry: entry.withdrawn_at,
            "Created": lambda entry: entry.created_at,
            "Updated": lambda entry: entry.updated_at,
            "Entry ID": lambda entry: str(entry.id),
        },
    )


def build_history_sheet(resident: ResidentProfile) -> Sheet:
    return build_sheet(
        "Entry history",
        EntryEvent.objects.filter(resident=resident).order_by("created_at"),
        {
            "Time": lambda event: event.created_at,
            "Action": lambda event: event.get_action_display(),
            "By": lambda event: event.actor_name,
            "Reason": lambda event: event.reason,
            "Entry ID": lambda event: str(event.entry_id),
        },
    )


def build_feedback_sheet(resident: ResidentProfile) -> Sheet:
    return build_sheet(
        "Feedback",
        resident.feedback.order_by("created_at"),
        {
            "Time": lambda feedback: feedback.created_at,
            "Faculty": lambda feedback: feedback.faculty_name,
            "Score": lambda feedback: feedback.score,
            "Strengths": lambda feedback: feedback.strengths,
            "Improvements": lambda feedback: feedback.improvements,
            "Comment": lambda feedback: feedback.comment,
            "Entry ID": lambda feedback: str(feedback.entry_id or ""),
            "Thesis item ID": lambda feedback: str(feedback.thesis_item_id or ""),
            "Thesis version": lambda feedback: feedback.thesis_version,
        },
    )


def build_competency_sheet(resident: ResidentProfile) -> Sheet:
    return Sheet(
        "Competencies",
        header=["Code", "Title", "Count", "Required", "Verified", "Awaiting verification"],
        rows=[
            [
                progress.item.code,
                progress.item.title,
                role.capitalize(),
                count.required,
                count.achieved,
                count.pending,
            ]
            for progress in get_competency_progress([resident])[resident.pk]
            for role, count in progress.counts.items()
            if count.required or count.achieved or count.pending
        ],
    )


def build_drp_sheet(selection: Selection) -> Sheet:
    return build_sheet(
        "DRP postings",
        selection.get_drp_postings(),
        {
            "District": lambda posting: posting.district,
            "Facility": lambda posting: posting.facility,
            "From": lambda posting: posting.start_date,
            "To": lambda posting: posting.end_date,
            "Supervisor": lambda posting: posting.supervisor_name,
            "Notes": lambda posting: posting.notes,
        },
    )


def build_rotation_sheet(selection: Selection) -> Sheet:
    return build_sheet(
        "Rotations and leave",
        selection.get_rotations(),
        {
            "Kind": lambda rotation: rotation.get_kind_display(),
            "Unit": lambda rotation: rotation.unit,
            "From": lambda rotation: rotation.start_date,
            "To": lambda rotation: rotation.end_date,
            "Notes": lambda rotation: rotation.notes,
        },
    )


def build_thesis_sheet(resident: ResidentProfile) -> Sheet:
    versions = ThesisVersion.objects.filter(item__resident=resident).select_related("item")
    return build_sheet(
        "Thesis and research",
        versions.order_by("item__created_at", "number"),
        {
            "Category": lambda version: version.item.get_category_display(),
            "Title": lambda version: version.item.title,
            "Current status": lambda version: version.item.get_status_display(),
            "Version": lambda version: version.number,
            "File": lambda version: version.file_name,
            "Uploaded": lambda version: version.created_at,
            "Thesis item ID": lambda version: str(version.item_id),
        },
    )


def build_appraisal_sheet(selection: Selection) -> Sheet:
    return build_sheet(
        "Appraisals",
        selection.get_appraisals(),
        {
            "Year": lambda appraisal: appraisal.year,
            "Quarter": lambda appraisal: appraisal.quarter,
            "Knowledge": lambda appraisal: appraisal.knowledge,
            "Skills": lambda appraisal: appraisal.skills,
            "Attitude": lambda appraisal: appraisal.attitude,
            "Communication": lambda appraisal: appraisal.communication,
            "AETCOM": lambda appraisal: appraisal.aetcom_score,
            "Remarks": lambda appraisal: appraisal.remarks,
            "Head of department": lambda appraisal: appraisal.hod_name,
            "Submitted": lambda appraisal: appraisal.submitted_at,
        },
    )


def build_month_sheet(selection: Selection) -> Sheet:
    return build_sheet(
        "Monthly sign-offs",
        selection.get_months(),
        {
            "Month": lambda month: month.month,
            "Guide": lambda month: month.guide_name,
            "Signed off": lambda month: month.guide_signed_off_at,
            "Head of department": lambda month: month.hod_name,
            "Verified": lambda month: month.done_at,
        },
    )


def build_profile_sheet(resident: ResidentProfile) -> Sheet:
    return build_sheet(
        "Profile",
        [load_particulars(resident)],
        {
            "Name": lambda profile: profile.full_name,
            "Registration number": lambda profile: profile.registration_no,
            "Email": lambda profile: profile.email,
            "Mobile": lambda profile: profile.mobile,
            "College": lambda profile: profile.college,
            "Department": lambda profile: profile.department,
            "Course": lambda profile: profile.course,
            "Batch": lambda profile: profile.batch_year,
            "Admitted": lambda profile: profile.admission_date,
            "Course ends": lambda profile: profile.course_end_date,
            "Guide": lambda profile: profile.guide.name if profile.guide else None,
        },
    )
