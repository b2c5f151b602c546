"""Client of a Nominatim-compatible geocoder."""

import requests
from pydantic import AliasChoices, BaseModel, Field, TypeAdapter, ValidationError

from forecost.settings import get_settings

# Applies to connecting and to reading, so that both fit in the app's 10-second timeout.
TIMEOUT_SECONDS = 3


class GeocoderUnavailableError(Exception):
    """The geocoder is not configured, or did not answer with a list of results."""


class GeocoderAddress(BaseModel):
    house_number: str = ""
    road: str = ""
    city: str = Field(
        default="", validation_alias=AliasChoices("city", "town", "village", "hamlet", "county")
    )
    region_code: str = Field(default="", validation_alias="ISO3166-2-lvl4")

    @property
    def state(self) -> str:
        return self.region_code.removeprefix("US-")


class GeocoderResult(BaseModel):
    lat: float = Field(ge=-90, le=90)
    lon: float = Field(ge=-180, le=180)
    name: str | None = None
    display_name: str
    address: GeocoderAddress = GeocoderAddress()


_RESULTS_ADAPTER = TypeAdapter(list[GeocoderResult])


def search_addresses(text: str, limit: int) -> list[GeocoderResult]:
    """Return up to `limit` locations in the United States that match `text`, best first."""
    base_url = get_settings().geocoder_url
    if base_url is None:
        raise GeocoderUnavailableError("GEOCODER_URL is not set")
    try:
        response = requests.get(
            f"{base_url}/search",
            params={
                "q": text,
                "format": "jsonv2",
                "addressdetails": "1",
                "countrycodes": "us",
                "limit": str(limit),
            },
            headers={"Accept-Language": "en", "User-Agent": "Forecost"},
            timeout=TIMEOUT_SECONDS,
        )
        response.raise_for_status()
        return _RESULTS_ADAPTER.validate_json(response.content)
    except (requests.RequestException, ValidationError) as error:
        # The original message holds the typed address, which must not reach the logs.
        raise GeocoderUnavailableError(type(error).__name__) from None
