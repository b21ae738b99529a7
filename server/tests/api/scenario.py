"""One resident with a record in every state, and a signed-in user in every relation to them."""

from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from countersign.accounts.models import CodePurpose, OneTimeCode, Registration, User
from countersign.accounts.services.codes import create_code
from countersign.accounts.services.sessions import start_session
from countersign.appraisals.tests.factories import AppraisalFactory
from countersign.core.uploads.validation import validate_upload
from countersign.curriculum.models import CompetencyItem
from countersign.logbook.services.attachments import set_attachment
from countersign.logbook.services.entries import update_entry
from countersign.logbook.tests.factories import EntryFactory
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.notifications.tests.factories import NotificationFactory
from countersign.postings.tests.factories import DrpPostingFactory, RotationFactory
from countersign.reports.exports.selection import Selection
from countersign.reports.exports.services import export_logbook
from countersign.reviews.services.feedback import add_entry_feedback
from countersign.thesis.tests.factories import ThesisItemFactory, build_file
from dev.sample_college import create_sample_college


class Scenario:
    def __init__(self):
        self.college = create_sample_college()
        self.resident = self.college.resident
        self.specialty = self.resident.resident_profile.specialty
        self.create_entries()
        self.create_other_records()
        self.create_administered_records()
        self.create_codes()
        self.create_sessions()

    def create_entries(self):
        self.draft_entry = EntryFactory(user=self.resident, status="draft")
        self.returned_entry = EntryFactory(user=self.resident, status="returned")
        self.verified_entry = EntryFactory(user=self.resident, status="verified")
        entry = EntryFactory(user=self.resident, status="draft", competency=self.college.competency)
        set_attachment(self.resident, entry.id, file=validate_upload(build_file()))
        self.submitted_entry = update_entry(self.resident, entry.id, status="submitted")
        add_entry_feedback(self.college.guide, entry.id, score=3)

    def create_other_records(self):
        self.month = MonthFactory(user=self.resident)
        self.posting = DrpPostingFactory(user=self.resident)
        self.rotation = RotationFactory(user=self.resident)
        self.thesis_item = ThesisItemFactory(user=self.resident)
        self.accepted_thesis_item = ThesisItemFactory(user=self.resident, status="accepted")
        self.appraisal = AppraisalFactory(user=self.resident)
        self.draft_appraisal = AppraisalFactory(user=self.resident, quarter=3, status="draft")
        self.notification = NotificationFactory(user=self.resident)
        profile = self.resident.resident_profile
        export_logbook(self.resident, Selection(profile), [], "https://logbook.example.edu")
        self.export = profile.exports.get()

    def create_faculty(self, mailbox, **fields):
        return User.objects.create(
            email=f"{mailbox}@example.edu",
            full_name=f"Dr. {mailbox.title()}",
            role="guide",
            college=self.resident.college,
            department=self.college.department,
            **{"password": self.resident.password, "approved_at": timezone.now(), **fields},
        )

    def create_administered_records(self):
        self.applicant = self.create_faculty("applicant", approved_at=None)
        self.disabled_faculty = self.create_faculty("disabled", status="disabled")
        self.invited_faculty = self.create_faculty(
            "invited", status="active", password=make_password(None)
        )
        self.empty_department = self.resident.college.departments.create(name="Anatomy")
        self.empty_department.offerings.create(specialty=self.specialty)
        self.unused_competency = CompetencyItem.objects.create(
            college=self.resident.college,
            specialty=self.specialty,
            code="SAMPLE-02",
            title="Chest drain",
            category="procedure",
            count_source="college",
            required_performed=1,
        )

    def create_codes(self):
        self.registration = Registration.objects.create(email="new@example.edu", role="resident")
        self.registration_code = create_code(self.registration.email, CodePurpose.REGISTRATION)
        self.reset_code = create_code(self.resident.email, CodePurpose.PASSWORD_RESET)
        OneTimeCode.objects.update(created_at=timezone.now() - timedelta(minutes=5))

    def create_sessions(self):
        college, other_college = self.college, create_sample_college()
        self.users = {
            "resident": college.resident,
            "hod": college.hod,
            "guide": college.guide,
            "co_guide": college.co_guide,
            "admin": college.admin,
            "peer": college.unlinked_resident,
            "unlinked": college.unlinked_guide,
            "applicant": self.applicant,
            "other_hod": college.other_department_hod,
            "external_hod": other_college.hod,
            "external_admin": other_college.admin,
        }
        self.tokens = {actor: start_session(user) for actor, user in self.users.items()}

    def get_headers(self, actor):
        return {"Authorization": f"Bearer {self.tokens[actor].access}"}
