from countersign.core.serializers import Serializer
from countersign.reports.serializers.faculty_dashboard import FacultyDashboardSerializer
from countersign.reports.serializers.resident_dashboard import ResidentDashboardSerializer


class DashboardSerializer(Serializer):
    """Only the key of the user's role has a value."""

    resident = ResidentDashboardSerializer(allow_null=True)
    faculty = FacultyDashboardSerializer(allow_null=True)
