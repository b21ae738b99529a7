from datetime import date

import pytest

from countersign.administration.tests.helpers import (
    get_guide,
    get_log,
    get_supervisors,
    remove_password,
)
from countersign.logbook.services.month_creation import create_course_months
from countersign.logbook.tests.factories import EntryFactory


def send_correction(client, person, **body):
    return client.patch(f"/api/people/{person.id}", body)


def move_resident(client, college):
    department = college.other_department
    specialty_id = department.offerings.get().specialty_id
    return send_correction(
        client, college.resident, department_id=department.id, specialty_id=specialty_id
    )


def get_months(resident):
    return list(resident.resident_profile.months.order_by("month").values_list("month", flat=True))


def test_log_has_the_old_and_new_values(college, admin_api):
    send_correction(
        admin_api, college.resident, full_name="Dr. Mira Nair", course_end_date="2029-03-01"
    )

    assert get_log() == [
        "Changed Dr. Mira Nair’s name from Dr. Meera Nair to Dr. Mira Nair; "
        "course end date from 3 Dec 2028 to 1 Mar 2029"
    ]


def test_person_is_notified_of_a_correction(college, admin_api):
    send_correction(admin_api, college.guide, designation="Professor")

    assert college.guide.notifications.get().body == (
        "Ramesh Kulkarni changed your designation from Associate Professor to Professor."
    )


def test_unchanged_profile_is_not_logged(college, admin_api):
    response = send_correction(admin_api, college.guide, department_id=college.department.id)

    assert (response.status_code, get_log()) == (200, [])


def test_role_and_status_are_not_correctable(college, admin_api):
    person = send_correction(admin_api, college.guide, role="admin", status="disabled").data

    assert (person["role"], person["status"]) == ("guide", "active")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("batch_year", 2022),
        ("admission_date", "2027-02-01"),
        ("course_end_date", "2025-12-04"),
        ("mobile", "12345"),
        ("full_name", ""),
        ("email", "new@example.edu"),
    ],
)
def test_invalid_value_names_its_field(college, admin_api, field, value):
    assert list(send_correction(admin_api, college.resident, **{field: value}).data["fields"]) == [
        field
    ]


def test_corrected_email_of_an_invited_person_gets_the_invitation(college, admin_api, mailoutbox):
    send_correction(admin_api, remove_password(college.guide), email="Anil@Example.edu")

    [email] = mailoutbox
    assert email.to == ["anil@example.edu"]
    assert "/set-password?email=anil%40example.edu" in email.body


def test_end_date_follows_the_admission_date(college, admin_api):
    course = send_correction(admin_api, college.resident, admission_date="2025-08-01").data[
        "course"
    ]

    assert course["course_end_date"] == "2028-07-31"


def test_extension_keeps_its_length_when_the_admission_date_moves(college, admin_api):
    send_correction(admin_api, college.resident, course_end_date="2028-12-13")

    course = send_correction(admin_api, college.resident, admission_date="2025-08-01").data[
        "course"
    ]

    assert course["course_end_date"] == "2028-08-10"


def test_earlier_admission_adds_months(college, admin_api):
    send_correction(admin_api, college.resident, admission_date="2025-08-01")

    assert get_months(college.resident)[0] == date(2025, 8, 1)


def test_later_admission_removes_unused_months(college, admin_api):
    create_course_months([college.resident.resident_profile])

    send_correction(admin_api, college.resident, admission_date="2026-06-15")

    assert get_months(college.resident)[0] == date(2026, 6, 1)


def test_later_admission_keeps_earlier_entries(college, admin_api, create_client):
    entry = EntryFactory(user=college.resident, status="submitted", activity_date=date(2026, 3, 9))

    send_correction(admin_api, college.resident, admission_date="2026-06-15")

    assert create_client(college.guide).get(f"/api/entries/{entry.id}").status_code == 200


def test_moved_resident_needs_a_specialty_of_the_new_department(college, admin_api):
    response = send_correction(
        admin_api, college.resident, department_id=college.other_department.id
    )

    assert list(response.data["fields"]) == ["specialty_id"]
    assert college.co_guide in get_supervisors(college.resident)


def test_moved_resident_has_only_the_new_hod(college, admin_api):
    course = move_resident(admin_api, college).data["course"]

    assert (course["guide"], course["co_guides"]) == (None, [])
    assert get_supervisors(college.resident) == {college.other_department_hod}


def test_moved_resident_keeps_entries_of_the_previous_module(college, admin_api, create_client):
    entry = EntryFactory(user=college.resident, status="verified", competency=college.competency)

    move_resident(admin_api, college)

    assert create_client(college.resident).get(f"/api/entries/{entry.id}").status_code == 200


def test_moved_guide_is_unlinked(college, admin_api):
    send_correction(admin_api, college.guide, department_id=college.other_department.id)

    assert get_guide(college.resident) is None


def test_moved_hod_arrives_as_a_guide(college, admin_api):
    person = send_correction(admin_api, college.hod, department_id=college.other_department.id).data

    assert (person["role"], person["department"]["name"]) == ("guide", "Paediatrics")
    assert get_log()[0].endswith("General Surgery now has no head")


def test_admin_cannot_join_a_department(college, admin_api):
    assert (
        send_correction(admin_api, college.admin, department_id=college.department.id).status_code
        == 422
    )


def test_person_cannot_move_to_another_college(college, other_college, admin_api):
    response = send_correction(admin_api, college.guide, department_id=other_college.department.id)

    assert list(response.data["fields"]) == ["department_id"]
