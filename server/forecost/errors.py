"""Exceptions that cross package boundaries."""

from http import HTTPStatus


class ApiError(Exception):
    """A failure that the API reports as `{code, message}`."""

    def __init__(self, status: HTTPStatus, code: str, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code


class NotFoundError(ApiError):
    def __init__(self, resource: str) -> None:
        super().__init__(
            HTTPStatus.NOT_FOUND, f"{resource}_not_found", f"The {resource} does not exist."
        )


class InvalidFieldsError(ApiError):
    """Maps each invalid request field, by its JSON name, to the reason."""

    def __init__(self, fields: dict[str, str]) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "invalid_request",
            f"Invalid request fields: {', '.join(fields)}.",
        )
        self.fields = fields


class SourceError(Exception):
    """A file or URL of an import cannot be used. The message is shown to the operator."""

    def __init__(self, source: object, cause: str) -> None:
        super().__init__(source, cause)
        self.source = source
        self.cause = cause

    def __str__(self) -> str:
        return f"{self.source}: {self.cause}"
