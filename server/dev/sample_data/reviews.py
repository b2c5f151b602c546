"""Builds fictional reviews whose average is the provider's rating."""

from datetime import date, timedelta
from itertools import cycle
from random import Random

from dev.sample_data.files import Json, read_toml
from dev.sample_data.models import SampleProvider

SENTENCES = read_toml("reviews.toml")
SENTIMENTS = {1: "negative", 2: "negative", 3: "mixed", 4: "positive", 5: "positive"}
MAXIMUM_AGE_DAYS = 1000


def build_reviews(provider: SampleProvider, as_of: date) -> list[Json]:
    random = Random(provider.npi)
    provider_type = "doctor" if provider.person else "facility"
    # Cycling keeps adjacent reviews from starting with the same sentence.
    openings = {
        sentiment: cycle(random.sample(texts[provider_type], len(texts[provider_type])))
        for sentiment, texts in SENTENCES.items()
    }
    ages = sorted(random.sample(range(1, MAXIMUM_AGE_DAYS), provider.review_count))
    reviews = []
    for stars, age in zip(_draw_stars(provider, random), ages, strict=True):
        sentiment = SENTIMENTS[stars]
        details = random.sample(SENTENCES[sentiment]["details"], random.choice([0, 1, 1, 2]))
        text = " ".join([next(openings[sentiment]), *details])
        review_date = as_of - timedelta(days=age)
        reviews.append({"npi": provider.npi, "stars": stars, "text": text, "date": review_date})
    return reviews


def _draw_stars(provider: SampleProvider, random: Random) -> list[int]:
    stars = [5] * provider.review_count
    excess = round((5 - provider.rating) * provider.review_count)
    while excess:
        index = random.randrange(len(stars))
        deduction = min(random.choice([1, 1, 1, 1, 2, 3]), stars[index] - 1, excess)
        stars[index] -= deduction
        excess -= deduction
    return stars
