from countersign.accounts.models import ResidentProfile

RESIDENT = {
    "Name": "Dr. Asha Pillai",
    "Email": "asha@example.org",
    "Mobile": "9876543211",
    "Department": "General Surgery",
    "Course": "MS General Surgery",
    "Batch": "2024",
    "Admission date": "2024-08-01",
    "Registration number": "KMC 1234",
}
FACULTY = {
    "Name": "Dr. Binod Sen",
    "Email": "binod@example.org",
    "Department": "General Surgery",
    "Designation": "Professor",
}
GUIDED_RESIDENT = RESIDENT | {"Guide email": "Binod@Example.org"}


def get_imported_resident():
    return ResidentProfile.objects.get(user__email=RESIDENT["Email"])
