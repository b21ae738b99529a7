from http import HTTPStatus

from countersign.core.errors import ApiError, RuleError


class UploadInterruptedError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    default_code = "upload_interrupted"

    def __init__(self) -> None:
        super().__init__("The upload was interrupted. Try again.")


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
