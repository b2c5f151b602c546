from datetime import date

from sqlalchemy import select, tuple_

from forecost.extensions import db
from forecost.plans.models import Network
from forecost.providers.cursors import SortKey, decode_cursor, encode_cursor
from forecost.providers.models import Review
from forecost.providers.queries import get_provider
from forecost.providers.schemas import ReviewPage, ReviewResponse

PAGE_SIZE = 10


def get_review_page(network_id: int, provider_id: str, cursor: str | None) -> ReviewPage:
    """Return a page of the provider's reviews, latest first."""
    npi = int(get_provider(network_id, provider_id).npi)
    list_name = f"reviews of {provider_id}"
    reviews = _list_reviews(network_id, npi, decode_cursor(cursor, list_name), PAGE_SIZE + 1)
    next_key = _get_sort_key(reviews[PAGE_SIZE - 1]) if len(reviews) > PAGE_SIZE else None
    return ReviewPage(
        items=[_build_response(review, provider_id) for review in reviews[:PAGE_SIZE]],
        next_cursor=encode_cursor(next_key, list_name),
    )


def _list_reviews(network_id: int, npi: int, after: SortKey | None, limit: int) -> list[Review]:
    query = (
        select(Review)
        .join(Network, Network.insurer_id == Review.insurer_id)
        .where(Network.id == network_id, Review.npi == npi)
        .order_by(Review.date.desc(), Review.id.desc())
    )
    if after:
        date_ordinal, review_id = after
        last_key = (date.fromordinal(date_ordinal), review_id)
        query = query.where(tuple_(Review.date, Review.id) < last_key)
    return list(db.session.scalars(query.limit(limit)))


def _get_sort_key(review: Review) -> SortKey:
    return review.date.toordinal(), review.id


def _build_response(review: Review, provider_id: str) -> ReviewResponse:
    return ReviewResponse(
        id=str(review.id),
        provider_id=provider_id,
        stars=review.stars,
        text=review.text,
        date=review.date,
    )
