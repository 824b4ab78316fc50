"""Refusals of a report request, and failures of an accepted one."""

from enum import StrEnum

from faircatch.errors import ApiError


class ProRequiredError(ApiError):
    status_code = 402
    code = "pro_required"


class UseLimitReachedError(ApiError):
    status_code = 429
    code = "ai_limit_reached"


class TeamNotChosenError(ApiError):
    status_code = 409
    code = "team_not_chosen"


class FailureCode(StrEnum):
    NO_VALUES = "no_values"
    NO_IDEAS = "no_ideas"
    WRITER_UNAVAILABLE = "writer_unavailable"
    INVALID_OUTPUT = "invalid_output"
    QUEUE_UNAVAILABLE = "queue_unavailable"
    TIMED_OUT = "timed_out"
    INTERNAL_ERROR = "internal_error"


class ReportError(Exception):
    """An expected reason for which a report cannot be written. It costs no use."""

    def __init__(self, code: FailureCode, message: str) -> None:
        super().__init__(message)
        self.code = code
