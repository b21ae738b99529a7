"""A valid request for each operation, addressed to the records of a Scenario."""

from countersign.thesis.tests.factories import build_file
from dev.people import read_demo_password
from tests.api.operations import OPERATIONS

NEW_PASSWORD = "ward-round-at-six"
DATES = {"start_date": "2026-12-01", "end_date": "2026-12-10"}


def build_path_parameters(scenario, operation_id):
    defaults = {
        "appraisal_id": scenario.appraisal.id,
        "college_id": scenario.resident.college_id,
        "department_id": scenario.college.department.id,
        "entry_id": scenario.submitted_entry.id,
        "export_id": scenario.export.id,
        "item_id": scenario.thesis_item.id,
        "month_id": scenario.month.id,
        "notification_id": scenario.notification.id,
        "number": 1,
        "period_id": scenario.posting.id,
        "person_id": scenario.college.guide.id,
        "quarter": 4,
        "resident_id": scenario.resident.id,
        "specialty_id": scenario.specialty.id,
        "year": 2026,
    }
    values = defaults | {
        "approvePerson": {"person_id": scenario.applicant.id},
        "archiveThesisItem": {"item_id": scenario.accepted_thesis_item.id},
        "declinePerson": {"person_id": scenario.applicant.id},
        "deleteAttachment": {"entry_id": scenario.returned_entry.id},
        "deleteDepartment": {"department_id": scenario.empty_department.id},
        "deleteEntry": {"entry_id": scenario.draft_entry.id},
        "deleteModuleItem": {"item_id": scenario.unused_competency.id},
        "deleteRotation": {"period_id": scenario.rotation.id},
        "enablePerson": {"person_id": scenario.disabled_faculty.id},
        "getRotation": {"period_id": scenario.rotation.id},
        "reopenEntry": {"entry_id": scenario.verified_entry.id},
        "resendInvitation": {"person_id": scenario.invited_faculty.id},
        "submitEntry": {"entry_id": scenario.returned_entry.id},
        "updateAppraisal": {"appraisal_id": scenario.draft_appraisal.id},
        "updateEntry": {"entry_id": scenario.returned_entry.id},
        "updateModuleItem": {"item_id": scenario.unused_competency.id},
        "updateRotation": {"period_id": scenario.rotation.id},
        "uploadAttachment": {"entry_id": scenario.returned_entry.id},
        "withdrawEntry": {"entry_id": scenario.returned_entry.id},
        "withdrawSpecialty": {"department_id": scenario.empty_department.id},
    }.get(operation_id, {})
    names = OPERATIONS[operation_id].get_parameter_schemas("path")
    return {name: str(values[name]) for name in names}


def build_query(scenario, operation_id):
    names = OPERATIONS[operation_id].get_parameter_schemas("query")
    return {"resident_id": str(scenario.resident.id)} if "resident_id" in names else {}


def build_body(scenario, operation_id):
    builders = (build_account_bodies, build_record_bodies, build_review_bodies, build_admin_bodies)
    bodies = {name: body for build in builders for name, body in build(scenario).items()}
    return bodies.get(operation_id, {})


def build_account_bodies(scenario):
    email, password = scenario.resident.email, read_demo_password()
    registration = {"registration_id": str(scenario.registration.id)}
    session = {"refresh": scenario.tokens["resident"].refresh}
    return {
        "acknowledgePushMessages": {"notification_ids": [str(scenario.notification.id)]},
        "changePassword": {"current_password": password, "password": NEW_PASSWORD},
        "closeAccount": {"password": password},
        "completeRegistration": {**registration, "code": scenario.registration_code},
        "createAccessToken": session,
        "createSession": {"email": email, "password": password},
        "requestPasswordReset": {"email": email},
        "resendRegistrationCode": registration,
        "resetPassword": {"email": email, "code": scenario.reset_code, "password": NEW_PASSWORD},
        "revokeSession": session,
        "saveDeviceToken": {"token": "phone", "platform": "android"},
        "saveProfile": {"full_name": "Dr. Asha Pillai"},
        "startRegistration": {
            "email": "asha@example.edu",
            "mobile": "9876543210",
            "password": NEW_PASSWORD,
            "role": "resident",
        },
    }


def build_record_bodies(scenario):
    return {
        "createDrpPosting": {**DATES, "district": "Satara", "facility": "District Hospital"},
        "createEntry": {"type": "seminar", "activity_date": "2027-01-08", "title": "Shock"},
        "createRotation": {**DATES, "kind": "leave"},
        "createThesisItem": {"category": "review", "title": "Drains", "file": build_file()},
        "createThesisVersion": {"file": build_file()},
        "exportLogbook": {"resident_id": str(scenario.resident.id)},
        "uploadAttachment": {"file": build_file()},
    }


def build_review_bodies(scenario):
    entry_id, revision = str(scenario.submitted_entry.id), scenario.submitted_entry.revision
    return {
        "acceptThesisItem": {"revision": 1},
        "bulkVerifyEntries": {"entries": [{"id": entry_id, "revision": revision}]},
        "createAppraisal": {"resident_id": str(scenario.resident.id), "year": 2027, "quarter": 1},
        "createFeedback": {"target_type": "entry", "target_id": entry_id, "score": 4},
        "reopenEntry": {"revision": 1, "reason": "Wrong date"},
        "requestThesisRevision": {"revision": 1, "comment": "Add the sample size"},
        "returnEntry": {"revision": revision, "comment": "Add the findings"},
        "signOffMonths": {"ids": [str(scenario.month.id)]},
        "verifyEntry": {"revision": revision, "score": 4},
    }


def build_admin_bodies(scenario):
    faculty_id = str(scenario.college.co_guide.id)
    link = {"resident_ids": [str(scenario.resident.id)], "faculty_id": faculty_id}
    roster = b"Name,Email,Department,Designation\nDr. Roy,roy@example.edu,Paediatrics,Professor"
    module = b"Title,Performed\nSuturing,3"
    return {
        "appointHod": {"faculty_id": faculty_id},
        "correctPerson": {"full_name": "Dr. Anil K. Rao"},
        "createDepartment": {"name": "Physiology"},
        "createModuleItem": {"title": "Suturing", "category": "skill", "required_performed": 3},
        "declinePerson": {"reason": "Not on the faculty"},
        "importModuleDataset": {"is_confirmed": True},
        "importModuleFile": {"file": build_file("Module.csv", module), "is_confirmed": True},
        "importRoster": {"file": build_file("Roster.csv", roster), "is_confirmed": True},
        "inviteAdmin": {"full_name": "Sunita Joshi", "email": "sunita@example.edu"},
        "linkCoGuide": {**link, "faculty_id": str(scenario.college.unlinked_guide.id)},
        "linkGuide": link,
        "moveResidents": {"successor_id": faculty_id},
        "renameDepartment": {"name": "Surgery"},
        "setPrivacyContact": {"privacy_contact": "dean@example.edu"},
        "unlinkCoGuide": link,
        "updateModuleItem": {"required_performed": 5},
    }
