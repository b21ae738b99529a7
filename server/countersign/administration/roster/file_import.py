from countersign.accounts.models import User, UserRole
from countersign.administration.imports.reports import ImportOutcome, RowResult, describe_location
from countersign.administration.imports.row_parser import RowParser
from countersign.administration.roster import columns
from countersign.administration.roster.import_plan import RosterImportPlan
from countersign.administration.roster.planner import RosterPlanner
from countersign.administration.roster.rows import Person, parse_person
from countersign.colleges.models import College
from countersign.core.dates import format_date
from countersign.core.spreadsheets.errors import CellError
from countersign.core.spreadsheets.reader import Table
from countersign.core.spreadsheets.values import is_month_first_date


def plan_roster_import(college: College, table: Table) -> RosterImportPlan:
    parsed_rows = parse_rows(table)
    file_emails = {row.values[columns.EMAIL.key].lower() for row in table.rows}
    planner = RosterPlanner(college, file_emails)
    valid_rows = [(result, person) for result, person in parsed_rows if person]
    # Faculty come first, because a resident's guide may be on a later row.
    for result, person in sorted(valid_rows, key=lambda row: row[1].role == UserRole.RESIDENT):
        try:
            result.outcome, result.messages = planner.plan_person(person)
        except CellError as error:
            result.messages = [str(error)]
        else:
            result.detail = describe_account(planner.users_by_email[person.email])

    plan = planner.plan
    plan.report.rows = [result for result, _ in parsed_rows]
    plan.report.notices = table.notices
    plan.report_college_changes()
    return plan


def parse_rows(table: Table) -> list[tuple[RowResult, Person | None]]:
    """Returns each row's person, or None, with a result that is an error until it is planned."""
    parsers = [RowParser(row) for row in table.rows]
    is_date_order_uncertain = any(
        is_month_first_date(parser.get_text(columns.ADMISSION_DATE)) for parser in parsers
    )
    locations_by_email: dict[str, str] = {}
    parsed_rows = []
    for parser in parsers:
        location = describe_location(parser.row)
        person = parse_person(parser, is_date_order_uncertain=is_date_order_uncertain)
        name, email = parser.get_text(columns.NAME), parser.get_text(columns.EMAIL).lower()
        if email and locations_by_email.setdefault(email, location) != location:
            parser.add_error(columns.EMAIL, f"{locations_by_email[email]} has the same address.")
            person = None
        result = RowResult(location, name, email, ImportOutcome.ERROR, parser.errors)
        parsed_rows.append((result, person))
    return parsed_rows


def describe_account(user: User) -> str:
    """Shows the values as they were understood, so that the admin can check them."""
    if user.role == UserRole.RESIDENT:
        resident = user.resident_profile
        guide_text = f"Guide: {resident.guide.full_name}" if resident.guide else "No guide"
        lines = [
            [resident.specialty.display_name, f"{resident.batch_year} batch"],
            [f"Admitted {format_date(resident.admission_date)}", guide_text],
        ]
    else:
        role_label = "Faculty" if user.role == UserRole.GUIDE else user.get_role_display()
        lines = [[role_label, user.department.name if user.department else "", user.designation]]
    lines.append([user.email, user.mobile])
    return "\n".join(" · ".join(filter(None, line)) for line in lines)
