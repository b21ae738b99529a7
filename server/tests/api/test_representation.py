import pytest
from rest_framework import serializers
from rest_framework.renderers import JSONRenderer

from countersign.core.renderers import OrjsonRenderer
from countersign.core.representation import DirectRepresentationMixin
from tests.api.access_matrix import get_first_allowed_actor
from tests.api.operations import OPERATIONS
from tests.api.transport import send_sample_request

# A spreadsheet has no serializer, and its bytes include the time of its creation.
SPREADSHEET_OPERATION_IDS = {
    "exportComplianceReport",
    "exportModule",
    "exportRecords",
    "getRosterTemplate",
}
READS = [
    (operation_id, get_first_allowed_actor(operation_id))
    for operation_id, operation in OPERATIONS.items()
    if operation.method == "get" and operation_id not in SPREADSHEET_OPERATION_IDS
]


@pytest.mark.parametrize(("operation_id", "actor"), [*READS, ("getDashboard", "hod")])
def test_response_equals_that_of_rest_frameworks_own_classes(
    scenario, monkeypatch, operation_id, actor
):
    headers = scenario.get_headers(actor)
    content = send_sample_request(scenario, operation_id, headers).getvalue()

    inherited_method = serializers.Serializer.to_representation
    monkeypatch.setattr(DirectRepresentationMixin, "to_representation", inherited_method)
    monkeypatch.setattr(OrjsonRenderer, "render", JSONRenderer.render)

    assert content == send_sample_request(scenario, operation_id, headers).getvalue()
