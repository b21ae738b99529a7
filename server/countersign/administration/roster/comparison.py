from countersign.accounts.models import User, UserRole
from countersign.administration.roster import columns
from countersign.administration.roster.catalog import CollegeCatalog
from countersign.administration.roster.rows import Person
from countersign.core.spreadsheets.columns import Column


def find_differing_columns(person: Person, user: User, catalog: CollegeCatalog) -> list[Column]:
    """Compares a row with the stored account. An empty optional cell is no difference."""
    department = catalog.resolve_department(person.department_name)
    is_hod_listed_as_faculty = (person.role, user.role) == (UserRole.GUIDE, UserRole.HOD)
    matches = {
        columns.NAME: person.full_name == user.full_name,
        columns.MOBILE: person.mobile in ("", user.mobile),
        columns.ROLE: person.role == user.role or is_hod_listed_as_faculty,
        columns.DEPARTMENT: department.id == user.department_id,
        columns.DESIGNATION: person.designation in ("", user.designation),
    }
    if (enrolment := person.enrolment) and user.role == UserRole.RESIDENT:
        resident = user.resident_profile
        courses = catalog.find_courses(enrolment.course_name, department)
        guide_email = resident.guide.email if resident.guide else ""
        co_guide_emails = {link.faculty.email for link in resident.co_guide_links.all()}
        matches |= {
            columns.COURSE: not enrolment.course_name or resident.specialty in courses,
            columns.BATCH: enrolment.batch_year == resident.batch_year,
            columns.ADMISSION_DATE: enrolment.admission_date == resident.admission_date,
            columns.REGISTRATION_NO: enrolment.registration_no == resident.registration_no,
            columns.GUIDE_EMAIL: enrolment.guide_email in ("", guide_email),
            columns.CO_GUIDE_EMAILS: co_guide_emails.issuperset(enrolment.co_guide_emails),
        }
    return [column for column, is_equal in matches.items() if not is_equal]
