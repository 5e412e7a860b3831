"""The API's errors. Messages are shown to riders as they are."""

from enum import StrEnum, auto

from app.schemas import Schema


class ErrorCode(StrEnum):
    INVALID_REQUEST = auto()
    INVALID_TRACK = auto()
    CODE_INCORRECT = auto()
    CODE_EXPIRED = auto()
    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    DISPLAY_NAME_REQUIRED = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    """A sentence that can be shown to the rider."""
    field: str | None = None
    """The request field that failed validation."""


class ApiError(Exception):
    status_code: int
    code: ErrorCode

    def __init__(self, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.message = message
        self.headers = headers


class CodeIncorrectError(ApiError):
    status_code = 400
    code = ErrorCode.CODE_INCORRECT


class CodeExpiredError(ApiError):
    status_code = 400
    code = ErrorCode.CODE_EXPIRED


class UnauthorizedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__("Sign in to continue.", {"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    status_code = 403
    code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND

    def __init__(self, resource_name: str) -> None:
        super().__init__(f"This {resource_name} is no longer available.")


class DisplayNameRequiredError(ApiError):
    status_code = 409
    code = ErrorCode.DISPLAY_NAME_REQUIRED


class InvalidTrackError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_TRACK


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE
