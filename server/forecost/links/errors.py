from http import HTTPStatus

from forecost.errors import ApiError


class LinkRequiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.FORBIDDEN,
            "link_required",
            "The route needs a link that has an active coverage and a plan.",
        )


class LinkExpiredError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.UNAUTHORIZED, "link_expired", "The insurer has rejected the link's tokens."
        )


class LinkChangedError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.CONFLICT, "link_changed", "The link was replaced or removed.")


class LinkDeniedError(ApiError):
    def __init__(self) -> None:
        super().__init__(HTTPStatus.BAD_REQUEST, "link_denied", "The member denied access.")


class LinkFailedError(ApiError):
    def __init__(self, reason: str) -> None:
        super().__init__(HTTPStatus.BAD_REQUEST, "link_failed", reason)


class NoActiveCoverageError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            HTTPStatus.BAD_REQUEST,
            "no_active_coverage",
            "The insurer lists no active medical coverage for the member.",
        )
