"""Normalises the text of cells, headings and keywords."""

import re
import unicodedata

from countersign.core.spreadsheets.limits import MAX_CELL_LENGTH
from countersign.core.text import collapse_whitespace

CONTROL_CHARACTERS = re.compile("[\x00-\x1f\x7f-\x9f]")
# U+200C and U+200D are not listed, because they select letter forms in Indic scripts.
INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
MAX_QUOTED_LENGTH = 60


def clean_text(text: str) -> str:
    """Returns `text` on one line, in NFC, without invisible characters or repeated spaces."""
    visible_text = INVISIBLE_CHARACTERS.sub("", CONTROL_CHARACTERS.sub(" ", text[:MAX_CELL_LENGTH]))
    return unicodedata.normalize("NFC", collapse_whitespace(visible_text))


def get_match_key(text: str) -> str:
    """Returns a key that is equal for texts that differ in letter case, spacing or punctuation."""
    folded_text = unicodedata.normalize("NFKC", text).casefold().replace("&", "and")
    return "".join(
        character for character in folded_text if unicodedata.category(character)[0] in "LMN"
    )


def quote_text(text: str) -> str:
    """Returns `text` in quotation marks, truncated to fit a message."""
    return f"“{text}”" if len(text) <= MAX_QUOTED_LENGTH else f"“{text[:MAX_QUOTED_LENGTH]}…”"
