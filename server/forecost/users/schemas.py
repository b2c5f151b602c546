from datetime import datetime
from uuid import UUID

from forecost.api import ApiModel, TokenInput
from forecost.users.models import AuthProvider


class SignInRequest(ApiModel):
    token: TokenInput
    """Google's ID token, or Facebook's access token."""


class UserResponse(ApiModel):
    id: UUID
    auth_provider: AuthProvider
    display_name: str
    email: str | None
    created_at: datetime


class SignInResponse(ApiModel):
    session_token: str
    user: UserResponse
