"""The operations of `openapi.yaml`, by `operationId`."""

from dataclasses import dataclass

import yaml
from django.conf import settings


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def is_multipart(self):
        return "multipart/form-data" in self.definition.get("requestBody", {}).get("content", {})

    def get_parameter_schemas(self, location):
        parameters = self.definition.get("parameters", [])
        return {item["name"]: item["schema"] for item in parameters if item["in"] == location}

    def get_body_schemas(self):
        if "requestBody" not in self.definition:
            return {}
        [content] = self.definition["requestBody"]["content"].values()
        component_name = content["schema"]["$ref"].rpartition("/")[2]
        return OPENAPI_DOCUMENT["components"]["schemas"][component_name]["properties"]


OPENAPI_DOCUMENT = yaml.load(
    (settings.BASE_DIRECTORY / "openapi.yaml").read_bytes(), yaml.CSafeLoader
)

OPERATIONS = {
    definition["operationId"]: Operation(method, path, definition)
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}
