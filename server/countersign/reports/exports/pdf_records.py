"""Converts one model instance at a time to the PDF renderer's input."""

from datetime import datetime

from django.utils.timezone import localdate

from countersign.accounts.models import ResidentProfile, User
from countersign.accounts.selectors import find_hod, list_co_guides
from countersign.appraisals.models import SCORE_FIELDS, Appraisal
from countersign.colleges.models import Department
from countersign.logbook.models import LogEntry
from countersign.logbook.selectors.progress import ItemProgress
from countersign.postings.models import DrpPosting, Rotation
from countersign.reports.pdf import logbook as pdf
from countersign.thesis.models import ThesisItem


def convert_faculty(user: User) -> pdf.Faculty:
    return pdf.Faculty(name=user.full_name, designation=user.designation)


def load_particulars(resident: ResidentProfile) -> pdf.Particulars:
    department = Department.objects.select_related("college").get(users=resident.user)
    hod = find_hod(department.id)
    return pdf.Particulars(
        full_name=resident.user.full_name,
        email=resident.user.email,
        mobile=resident.user.mobile,
        registration_no=resident.registration_no,
        college=department.college.name,
        college_state=department.college.state,
        department=department.name.removeprefix("Department of "),
        course=resident.specialty.display_name,
        batch_year=resident.batch_year,
        admission_date=resident.admission_date,
        course_end_date=resident.course_end_date,
        guide=convert_faculty(resident.guide) if resident.guide else None,
        co_guides=[convert_faculty(co_guide) for co_guide in list_co_guides(resident)],
        hod=convert_faculty(hod) if hod else None,
    )


def convert_entry(entry: LogEntry) -> pdf.Entry:
    return pdf.Entry(
        type=entry.type,
        activity_date=entry.activity_date,
        title=entry.title,
        verifier=pdf.Faculty(name=entry.verifier_name, designation=entry.verifier_designation),
        verified_on=localdate(entry.verified_at),
        score=entry.score,
        role=entry.role or "",
        supervision_level=entry.supervision_level or "",
        participation_type=entry.participation_type or "",
        diagnosis=entry.diagnosis,
        patient_ref=entry.patient_ref,
        citation=entry.citation,
        audience=entry.audience,
        competency_code=entry.competency.code if entry.competency else "",
        competency_title=entry.competency.title if entry.competency else "",
        notes=entry.notes,
    )


def convert_progress(progress: ItemProgress) -> pdf.CompetencyProgress:
    return pdf.CompetencyProgress(
        code=progress.item.code,
        title=progress.item.title,
        count_source=progress.item.count_source,
        is_complete=progress.is_complete,
        **{
            role: pdf.Count(achieved=count.achieved, required=count.required)
            for role, count in progress.counts.items()
        },
    )


def convert_rotation(rotation: Rotation) -> pdf.Period:
    return pdf.Period(
        title=rotation.unit or rotation.get_kind_display(),
        start_date=rotation.start_date,
        end_date=rotation.end_date,
        notes=rotation.notes,
    )


def convert_drp_posting(posting: DrpPosting) -> pdf.DrpPosting:
    return pdf.DrpPosting(
        district=posting.district,
        facility=posting.facility,
        start_date=posting.start_date,
        end_date=posting.end_date,
        supervisor_name=posting.supervisor_name,
        status_label=str(posting.status.label),
        notes=posting.notes,
    )


def convert_thesis_item(item: ThesisItem) -> pdf.ThesisItem:
    return pdf.ThesisItem(
        category_label=item.get_category_display(),
        title=item.title,
        version=item.version,
        uploaded_on=localdate(item.uploaded_at),
        status_label=item.get_status_display(),
    )


def convert_appraisal(appraisal: Appraisal) -> pdf.Appraisal:
    return pdf.Appraisal(
        year=appraisal.year,
        quarter=appraisal.quarter,
        hod=pdf.Faculty(name=appraisal.hod_name, designation=appraisal.hod_designation),
        submitted_on=localdate(appraisal.submitted_at),
        remarks=appraisal.remarks,
        **{name: getattr(appraisal, name) for name in SCORE_FIELDS},
    )


def convert_sign_off(name: str, designation: str, signed_at: datetime | None) -> pdf.SignOff | None:
    if signed_at is None:
        return None
    faculty = pdf.Faculty(name=name, designation=designation)
    return pdf.SignOff(faculty=faculty, signed_on=localdate(signed_at))
