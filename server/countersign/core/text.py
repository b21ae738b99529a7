def format_count(count: int, singular: str, plural: str) -> str:
    return f"{count:,} {singular if count == 1 else plural}"


def collapse_whitespace(text: str) -> str:
    """Returns `text` on one line, with single spaces."""
    return " ".join(text.split())
