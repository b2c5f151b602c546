"""Describes an unexpected exception for the logs."""

from traceback import format_tb


def format_redacted_traceback(error: BaseException) -> str:
    """Return the stack and the type of `error`. Its message can quote a member's data."""
    stack = "".join(format_tb(error.__traceback__))
    error_type = type(error)
    return f"Traceback:\n{stack}{error_type.__module__}.{error_type.__qualname__}"
