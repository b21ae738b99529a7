import pytest

from countersign.accounts.models import ResidentProfile, User


@pytest.fixture
def save_profile(create_client, college):
    profile = {
        "full_name": "Dr. Arjun Patil",
        "college_id": college.department.college_id,
        "department_id": college.department.id,
        "specialty_id": college.competency.specialty_id,
        "batch_year": 2025,
        "admission_date": "2025-08-01",
        "registration_no": "MMC/2025/1234",
    }
    return lambda user, **changes: create_client(user).put("/api/me/profile", profile | changes)


def test_new_profile_is_pending(save_profile, applicant):
    assert save_profile(applicant).data["status"] == "pending_link"


def test_course_ends_a_day_before_its_last_anniversary(save_profile, applicant):
    assert save_profile(applicant).data["resident_profile"]["course_end_date"] == "2028-07-31"


def test_batch_year_before_2023_is_not_saved(save_profile, applicant):
    response = save_profile(applicant, batch_year=2022)

    assert response.data["fields"] == {"batch_year": "The batch year must be 2023 or later."}
    assert not ResidentProfile.objects.filter(user=applicant).exists()


@pytest.mark.parametrize("admission_date", ["2024-12-31", "2027-01-09"])
def test_admission_date_outside_the_batch_is_rejected(save_profile, applicant, admission_date):
    response = save_profile(applicant, admission_date=admission_date)

    assert list(response.data["fields"]) == ["admission_date"]


def test_department_of_another_college_is_rejected(save_profile, applicant, other_college):
    response = save_profile(applicant, department_id=other_college.department.id)

    assert list(response.data["fields"]) == ["department_id"]


def test_specialty_of_another_department_is_rejected(save_profile, applicant, college):
    response = save_profile(applicant, department_id=college.other_department.id)

    assert list(response.data["fields"]) == ["specialty_id"]


def test_faculty_profile_requires_a_designation(save_profile, applicant):
    User.objects.filter(id=applicant.id).update(role="guide")

    assert list(save_profile(applicant).data["fields"]) == ["designation"]


def test_saving_a_declined_profile_clears_the_reason(save_profile, applicant):
    User.objects.filter(id=applicant.id).update(decline_reason="Wrong department.")

    assert save_profile(applicant).data["decline_reason"] == ""


def test_approved_resident_changes_their_name(create_client, college):
    response = create_client(college.resident).put("/api/me/profile", {"full_name": "Dr. M. Nair"})

    assert response.data["full_name"] == "Dr. M. Nair"


def test_approved_resident_cannot_change_their_course(create_client, college):
    response = create_client(college.resident).put(
        "/api/me/profile", {"full_name": "Dr. Meera Nair", "batch_year": 2023}
    )

    assert response.data["fields"] == {"batch_year": "Only your college’s admin can change this."}


def test_account_names_the_linked_faculty(create_client, college):
    profile = create_client(college.resident).get("/api/me").data["resident_profile"]

    faculty = [profile["guide"], *profile["co_guides"], profile["hod"]]
    assert [member["full_name"] for member in faculty] == [
        "Dr. Anil Rao",
        "Dr. Priya Deshmukh",
        "Dr. Kavita Shah",
    ]
