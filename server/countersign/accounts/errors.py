from countersign.core.errors import RuleError


class AwaitingLinkError(RuleError):
    default_code = "awaiting_faculty_link"

    def __init__(self) -> None:
        super().__init__("Awaiting faculty link.")
