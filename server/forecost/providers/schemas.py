import datetime

from forecost.api import ApiModel, Page, TextInput
from forecost.providers.records import Gender, ProviderType


class ProviderResponse(ApiModel):
    id: str
    npi: str
    name: str
    type: ProviderType
    is_hospital: bool
    specialties: list[str]
    """Labels. In a specialty search, the matched specialty is first."""
    phone: str | None
    """An RFC 3966 number without the scheme: +1-512-555-0142, optionally with ;ext=12."""
    address: str
    """The complete address on one line."""
    street: str
    city: str
    state: str
    lat: float
    lng: float
    is_position_approximate: bool
    rating: float | None
    review_count: int
    in_network: bool
    gender: Gender | None
    languages: list[str]
    accepts_new_patients: bool | None
    updated_on: datetime.date | None


class ReviewQuery(ApiModel):
    cursor: TextInput | None = None


class ReviewResponse(ApiModel):
    id: str
    provider_id: str
    stars: int
    text: str
    date: datetime.date


class ReviewPage(Page):
    items: list[ReviewResponse]
