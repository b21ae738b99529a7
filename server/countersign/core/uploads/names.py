import re
from pathlib import PurePosixPath

from countersign.core.limits import MAX_TITLE_LENGTH

DEFAULT_NAME = "Document"
MAX_EXTENSION_LENGTH = 10

# Control characters and text direction overrides. The joiners that Indic scripts need stay.
UNSAFE_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069]")


def clean_file_name(name: str) -> str:
    """Returns `name` without directories or unsafe characters, cut to the length of a title."""
    base_name = re.split(r"[/\\]", UNSAFE_CHARACTERS.sub("", name))[-1]
    path = PurePosixPath(base_name.strip().rstrip(".") or DEFAULT_NAME)
    extension = path.suffix[:MAX_EXTENSION_LENGTH]
    return path.stem[: MAX_TITLE_LENGTH - len(extension)] + extension
