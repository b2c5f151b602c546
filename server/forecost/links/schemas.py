from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from forecost.api import ApiModel, TextInput, TokenInput


class LinkStatus(StrEnum):
    PENDING = auto()
    LINKED = auto()
    EXPIRED = auto()
    ERROR = auto()


class StartLinkRequest(ApiModel):
    insurer_id: TextInput


class StartLinkResponse(ApiModel):
    id: UUID
    url: str
    """The insurer's login page."""
    redirect_url: str
    """The URL at which the login ends, with `state` and `code` or `error` in its query."""


class CompleteLinkRequest(ApiModel):
    state: TokenInput
    code: TokenInput | None = None
    error: TextInput | None = None


class ChoosePlanRequest(ApiModel):
    plan_id: TextInput


class LinkResponse(ApiModel):
    id: UUID
    user_id: UUID
    insurer_id: str
    insurer_name: str
    has_active_coverage: bool
    """False after the insurer stops listing an active medical coverage."""
    plan_id: str | None
    """Null while the member must choose the plan, and without an active coverage."""
    plan_name: str | None
    member_id_last4: str | None
    plan_year: int
    status: LinkStatus
    link_token: str
    linked_at: datetime
    expires_at: datetime | None
    """When the insurer's grant ends, where that is known."""
