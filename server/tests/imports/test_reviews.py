from collections import Counter
from datetime import date

import pytest
from sqlalchemy import select

from forecost.errors import SourceError
from forecost.extensions import db
from forecost.imports.reviews import read_reviews, replace_reviews
from forecost.providers.models import Review
from tests.support.plans import create_insurer


@pytest.fixture
def write_reviews(tmp_path):
    def write_lines(*lines):
        path = tmp_path / "reviews.csv"
        path.write_text("\n".join(["npi,stars,text,date", *lines]))
        return path

    return write_lines


@pytest.mark.parametrize(
    "text",
    [
        "2026-03-14",
        "3/14/2026",
        "3/14/26",
        "14.03.2026",
        '"March 14, 2026"',
        "2026-03-14T09:30:00Z",
    ],
)
def test_date_spellings_give_the_same_date(write_reviews, text):
    [review] = read_reviews(write_reviews(f"1234567893,5,Kind,{text}"), Counter())

    assert review.date == date(2026, 3, 14)


@pytest.mark.parametrize("text", ["1234567893.0", '"1,234,567,893"'])
def test_npi_formatted_as_a_number_is_read(write_reviews, text):
    [review] = read_reviews(write_reviews(f"{text},5,Kind,2026-03-14"), Counter())

    assert review.npi == 1234567893


def test_other_rows_decide_the_order_of_day_and_month(write_reviews):
    path = write_reviews("1234567893,5,Kind,01/02/2026", "1234567893,4,Quick,25/02/2026")

    assert next(read_reviews(path, Counter())).date == date(2026, 2, 1)


@pytest.mark.parametrize(
    ("line", "expected_cause"),
    [
        ("1234567893,5,Kind,01/02/2026", "day and month is ambiguous"),
        ("1234567893,5,Kind,March 2026", "line 2: 'March 2026' is not a complete date"),
        ("1.23E+09,5,Kind,2026-03-14", "line 2: npi"),
        ("1234567893,4.5,Kind,2026-03-14", "line 2: stars"),
    ],
)
def test_unreadable_value_names_the_cause(write_reviews, line, expected_cause):
    with pytest.raises(SourceError, match=expected_cause):
        list(read_reviews(write_reviews(line), Counter()))


def test_import_replaces_the_previous_reviews(app_context, fakes_url, write_reviews):
    insurer = create_insurer(fakes_url)
    replace_reviews(insurer.id, write_reviews("1234567893,5,Old,2026-03-14"), Counter())

    replace_reviews(insurer.id, write_reviews("1234567893,5,New,2026-03-14"), Counter())

    assert db.session.scalars(select(Review.text)).all() == ["New"]


def test_empty_file_keeps_the_previous_reviews(app_context, fakes_url, write_reviews):
    insurer = create_insurer(fakes_url)
    replace_reviews(insurer.id, write_reviews("1234567893,5,Old,2026-03-14"), Counter())

    with pytest.raises(SourceError, match="no review"):
        replace_reviews(insurer.id, write_reviews(), Counter())

    assert db.session.scalars(select(Review.text)).all() == ["Old"]
