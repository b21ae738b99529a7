from typing import Any

import orjson
from rest_framework.renderers import JSONRenderer
from rest_framework.utils.encoders import JSONEncoder


def encode_json(data: Any) -> bytes:
    return orjson.dumps(data, JSONEncoder().default, orjson.OPT_NON_STR_KEYS)


class OrjsonRenderer(JSONRenderer):
    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return b"" if data is None else encode_json(data)
