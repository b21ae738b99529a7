"""Immutable example records. Tests derive variants with `dataclasses.replace`."""

from dataclasses import replace
from datetime import UTC, date, datetime

from countersign.reports.pdf import logbook

INDIC_TEXTS = {
    "Devanagari": "क्षितिज त्रिवेदी शल्यक्रिया",
    "Bengali": "সৌমিত্র চট্টোপাধ্যায়",
    "Gujarati": "કૃષ્ણા ત્રિવેદી શસ્ત્રક્રિયા",
    "Gurmukhi": "ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ ਢਿੱਲੋਂ",
    "Oriya": "ଲକ୍ଷ୍ମୀପ୍ରିୟା ମହାନ୍ତି",
    "Tamil": "ஸ்ரீதேவி கோவிந்தன்",
    "Telugu": "లక్ష్మీ శ్రీనివాస్ రెడ్డి",
    "Kannada": "ಶ್ರೀಲಕ್ಷ್ಮಿ ಶಸ್ತ್ರಚಿಕಿತ್ಸೆ",
    "Malayalam": "ഉണ്ണികൃഷ്ണൻ ശസ്ത്രക്രിയ",
}

GUIDE = logbook.Faculty(name="Dr Meera Iyer", designation="Associate Professor")
HOD = logbook.Faculty(name="Dr Sanjay Kulkarni", designation="Professor and Head")
PARTICULARS = logbook.Particulars(
    full_name="Dr Ananya Rao",
    registration_no="MMC/2021/04821",
    college="Sahyadri Government Medical College and Hospital",
    college_state="Maharashtra",
    department="General Surgery",
    course="MS General Surgery",
    batch_year=2023,
    admission_date=date(2024, 1, 2),
    course_end_date=date(2027, 1, 1),
    email="ananya.rao@example.org",
    mobile="+919876543210",
    guide=GUIDE,
    co_guides=(logbook.Faculty(name="Dr Farah Khan", designation="Assistant Professor"),),
    hod=HOD,
)
ENTRY = logbook.Entry(
    type="procedure",
    activity_date=date(2024, 3, 5),
    title="Open appendicectomy",
    role="performed",
    verifier=GUIDE,
    verified_on=date(2024, 3, 9),
    score=4,
)
COMPETENCY = logbook.CompetencyProgress(
    code="GS-001",
    title="Appendicectomy",
    count_source="curriculum",
    is_complete=False,
    assisted=logbook.Count(achieved=7, required=5),
    performed=logbook.Count(achieved=1, required=2),
)
ROTATION = logbook.Period(
    title="Trauma unit", start_date=date(2024, 2, 1), end_date=date(2024, 2, 29)
)
LEAVE = logbook.Period(
    title="Medical leave", start_date=date(2024, 6, 3), end_date=date(2024, 6, 9), notes="Dengue"
)
DRP_POSTING = logbook.DrpPosting(
    district="Satara",
    facility="District Hospital",
    start_date=date(2025, 4, 1),
    end_date=date(2025, 6, 30),
    supervisor_name="Dr Nitin Pawar",
    status_label="Completed",
    notes="Casualty and minor theatre",
)
THESIS_ITEM = logbook.ThesisItem(
    category_label="Synopsis",
    title="Early feeding after emergency laparotomy",
    version=2,
    uploaded_on=date(2024, 5, 20),
    status_label="Accepted",
)
CERTIFICATE = replace(THESIS_ITEM, category_label="BCLS", title="Life support course", version=1)
APPRAISAL = logbook.Appraisal(
    year=2024,
    quarter=1,
    knowledge=3,
    skills=2,
    attitude=5,
    communication=1,
    aetcom_score=4,
    hod=HOD,
    submitted_on=date(2024, 4, 3),
    remarks="Careful and dependable on call.",
)
MONTHLY_SIGN_OFF = logbook.MonthlySignOff(
    month=date(2024, 3, 1),
    verified_entry_count=1,
    guide=logbook.SignOff(faculty=GUIDE, signed_on=date(2024, 4, 2)),
    hod=logbook.SignOff(faculty=HOD, signed_on=date(2024, 4, 4)),
)
LOGBOOK = logbook.Logbook(
    particulars=PARTICULARS,
    start_date=PARTICULARS.admission_date,
    end_date=PARTICULARS.course_end_date,
    exported_at=datetime(2027, 1, 7, 20, 30, tzinfo=UTC),
    authenticity_url="https://logbook.example.org/verify/Zk3vQ8mT1xWb7RjN5cYp2A",
)
FULL_LOGBOOK = replace(
    LOGBOOK,
    entries=(ENTRY,),
    competencies=(COMPETENCY,),
    rotations=(ROTATION,),
    leaves=(LEAVE,),
    drp_postings=(DRP_POSTING,),
    thesis_items=(THESIS_ITEM,),
    certificates=(CERTIFICATE,),
    appraisals=(APPRAISAL,),
    monthly_sign_offs=(MONTHLY_SIGN_OFF,),
)
