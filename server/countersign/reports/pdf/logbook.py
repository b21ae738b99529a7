"""The input of the PDF renderer.

Strings are plain text, never markup, and an empty string is an absent value. Dates are calendar
dates in India, and ranges are inclusive. Sequences print in the given order.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum


class Section(StrEnum):
    """The selectable parts of the PDF, in printing order."""

    SUMMARY = "summary"
    POSTINGS = "postings"
    ACADEMIC_SESSIONS = "academic_sessions"
    PROCEDURES = "procedures"
    TEACHING = "teaching"
    THESIS = "thesis"
    APPRAISALS = "appraisals"
    SIGN_OFFS = "sign_offs"


SECTION_BY_ENTRY_TYPE = {
    "case_presentation": Section.ACADEMIC_SESSIONS,
    "journal_club": Section.ACADEMIC_SESSIONS,
    "seminar": Section.ACADEMIC_SESSIONS,
    "grand_rounds": Section.ACADEMIC_SESSIONS,
    "procedure": Section.PROCEDURES,
    "diagnostic": Section.PROCEDURES,
    "teaching": Section.TEACHING,
}
ROLES = ("observed", "assisted", "performed")


@dataclass(frozen=True, slots=True, kw_only=True)
class Faculty:
    name: str
    designation: str = ""


@dataclass(frozen=True, slots=True, kw_only=True)
class Particulars:
    full_name: str
    registration_no: str
    college: str
    department: str  # Without the words "Department of".
    course: str  # Degree and specialty: "MS General Surgery".
    batch_year: int
    admission_date: date
    course_end_date: date
    college_state: str = ""
    email: str = ""
    mobile: str = ""
    guide: Faculty | None = None
    co_guides: Sequence[Faculty] = ()
    hod: Faculty | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class Entry:
    """A verified entry. Its choice fields hold stored values, not labels."""

    type: str  # A key of SECTION_BY_ENTRY_TYPE.
    activity_date: date
    title: str
    verifier: Faculty  # Name and designation at the time of verification.
    verified_on: date
    score: int | None = None  # 1 to 5; None after a bulk verification without a score.
    role: str = ""  # One of ROLES.
    supervision_level: str = ""  # "supervised" or "independent".
    participation_type: str = ""  # "presented" or "attended".
    diagnosis: str = ""
    patient_ref: str = ""
    citation: str = ""
    audience: str = ""
    competency_code: str = ""
    competency_title: str = ""
    notes: str = ""

    def __post_init__(self) -> None:
        if self.type not in SECTION_BY_ENTRY_TYPE:
            raise ValueError(f"type must be one of {list(SECTION_BY_ENTRY_TYPE)}: {self.type!r}")


@dataclass(frozen=True, slots=True, kw_only=True)
class Count:
    achieved: int = 0  # Verified entries, not capped at `required`.
    required: int = 0


@dataclass(frozen=True, slots=True, kw_only=True)
class CompetencyProgress:
    code: str
    title: str
    # Only "curriculum" prints as a national requirement. "default" and "starter" print as a
    # suggestion, and any other value as set by the college.
    count_source: str
    is_complete: bool
    observed: Count = Count()
    assisted: Count = Count()
    performed: Count = Count()
    sessions: Count = Count()


@dataclass(frozen=True, slots=True, kw_only=True)
class Period:
    """A rotation or a leave."""

    title: str  # The rotation's unit, or the kind of leave.
    start_date: date
    end_date: date
    notes: str = ""


@dataclass(frozen=True, slots=True, kw_only=True)
class DrpPosting:
    district: str
    facility: str
    start_date: date
    end_date: date
    supervisor_name: str
    status_label: str  # "Planned", "Ongoing" or "Completed".
    notes: str = ""


@dataclass(frozen=True, slots=True, kw_only=True)
class ThesisItem:
    """A thesis or research document, or a certificate."""

    category_label: str  # "Ethics clearance", "BCLS certificate".
    title: str
    version: int  # The latest version.
    uploaded_on: date  # Of the latest version.
    status_label: str  # "Accepted", "Under review".


@dataclass(frozen=True, slots=True, kw_only=True)
class Appraisal:
    """A submitted appraisal of a calendar quarter. Scores are 1 to 5."""

    year: int
    quarter: int
    knowledge: int
    skills: int
    attitude: int
    communication: int
    aetcom_score: int
    hod: Faculty
    submitted_on: date
    remarks: str = ""


@dataclass(frozen=True, slots=True, kw_only=True)
class SignOff:
    faculty: Faculty
    signed_on: date


@dataclass(frozen=True, slots=True, kw_only=True)
class MonthlySignOff:
    month: date  # The first day of the month.
    verified_entry_count: int
    hod: SignOff | None = None  # None prints as pending.
    guide: SignOff | None = None


@dataclass(frozen=True, slots=True, kw_only=True)
class Logbook:
    """One export. The caller limits the records to the range; the renderer filters nothing."""

    particulars: Particulars
    start_date: date
    end_date: date
    exported_at: datetime  # Timezone-aware; printed in IST.
    authenticity_url: str  # Encoded in the QR code.
    # The cover, certificate, particulars and contents always print.
    sections: frozenset[Section] = frozenset(Section)
    # Every verified entry in the range, ordered by activity_date, whichever sections are
    # selected: the summary's totals are counted from it.
    entries: Sequence[Entry] = ()
    awaiting_verification_count: int = 0  # Submitted entries in the range.
    competencies: Sequence[CompetencyProgress] = ()
    rotations: Sequence[Period] = ()
    leaves: Sequence[Period] = ()
    drp_postings: Sequence[DrpPosting] = ()
    thesis_items: Sequence[ThesisItem] = ()
    certificates: Sequence[ThesisItem] = ()
    appraisals: Sequence[Appraisal] = ()
    monthly_sign_offs: Sequence[MonthlySignOff] = ()
