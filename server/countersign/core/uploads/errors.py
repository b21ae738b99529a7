from countersign.core.errors import RuleError


class InvalidFileError(RuleError):
    def __init__(self, message: str, *, code: str) -> None:
        super().__init__(message, code=code, field="file")


class FileTooLargeError(InvalidFileError):
    def __init__(self, max_megabytes: int) -> None:
        super().__init__(f"File exceeds {max_megabytes} MB.", code="file_too_large")


class DamagedFileError(InvalidFileError):
    def __init__(self, format_label: str) -> None:
        super().__init__(
            f"This {format_label} is incomplete or damaged. Save or download it again.",
            code="file_damaged",
        )
