"""Loads the providers of one page."""

from forecost.providers.queries import find_providers
from forecost.search.ordering import MatchPage
from forecost.search.schemas import ProviderRow


def load_rows(page: MatchPage, network_id: int) -> list[ProviderRow]:
    """Return the page's rows without prices."""
    providers = find_providers(network_id, page.distances_miles)
    return [
        ProviderRow(
            **vars(providers[provider_id]),
            distance_miles=distance_miles,
            quote=None,
            estimate=None,
            price_level=None,
        )
        for provider_id, distance_miles in page.distances_miles.items()
    ]
