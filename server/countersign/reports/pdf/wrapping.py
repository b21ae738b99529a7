"""Line breaking."""

import unicodedata
from collections.abc import Iterator
from functools import lru_cache

from countersign.reports.pdf.shaping import JOINERS, Line, is_mark, shape_line
from countersign.reports.pdf.styles import TextStyle

TAB_SIZE = 4
VIRAMA_COMBINING_CLASS = 9
# Longer than any real syllable, so that an endless conjunct still wraps.
MAX_CLUSTER_LENGTH = 12


@lru_cache(maxsize=1024)
def wrap_text(text: str, style: TextStyle, max_width: float) -> tuple[Line, ...]:
    """Break `text` at its line breaks, at spaces, and inside a word wider than `max_width`."""
    return tuple(
        shape_line(line, style)
        for paragraph in text.expandtabs(TAB_SIZE).splitlines()
        for line in break_paragraph(paragraph, style, max_width)
    )


@lru_cache(maxsize=32768)
def measure_advance(word: str, style: TextStyle) -> float:
    """Return the width of `word` and the space after it, which depends on the script."""
    return shape_line(f"{word} ", style).width


def break_paragraph(paragraph: str, style: TextStyle, max_width: float) -> Iterator[str]:
    max_advance = max_width + measure_advance("", style)  # A line's last space is not printed.
    words: list[str] = []
    line_advance = 0.0
    for word in paragraph.split(" "):
        advance = measure_advance(word, style)
        if words and line_advance + advance > max_advance:
            yield " ".join(words)
            words, line_advance = [], 0.0
        if advance > max_advance:
            *full_lines, remainder = break_word(word, style, max_width)
            yield from full_lines
            words, line_advance = [remainder], measure_advance(remainder, style)
        else:
            words.append(word)
            line_advance += advance
    yield " ".join(words)


def break_word(word: str, style: TextStyle, max_width: float) -> Iterator[str]:
    line = ""
    for cluster in split_clusters(word):
        if line and shape_line(line + cluster, style).width > max_width:
            yield line
            line = ""
        line += cluster
    yield line


def split_clusters(word: str) -> Iterator[str]:
    """Split `word` without separating a letter from its marks or dividing a conjunct."""
    cluster = word[0]
    for character in word[1:]:
        is_joined = (
            is_mark(character)
            or character in JOINERS
            or cluster[-1] in JOINERS
            or unicodedata.combining(cluster[-1]) == VIRAMA_COMBINING_CLASS
        )
        if is_joined and len(cluster) < MAX_CLUSTER_LENGTH:
            cluster += character
        else:
            yield cluster
            cluster = character
    yield cluster
