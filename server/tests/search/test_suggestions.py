from tests.support.providers import AUSTIN, get_provider_id
from tests.support.search import build_doctor


def list_items(member, **parameters):
    return member.get("/catalog", query_string=parameters).json["items"]


def test_two_letters_suggest_the_group_first(member):
    first_item = list_items(member, q="MR", kind="service")[0]

    assert (first_item["label"], first_item["category"]) == ("MRI", "imaging")


def test_one_letter_is_refused(member):
    assert member.get("/catalog?q=M").status_code == 422


def test_category_lists_only_its_services(member):
    assert {item["category"] for item in list_items(member, category="visit")} == {"visit"}


def test_text_narrows_a_category(member):
    codes = [item["code"] for item in list_items(member, category="imaging", q="brain")]

    assert "70551" in codes
    assert "73721" not in codes


def test_kind_without_text_lists_the_whole_kind(member):
    assert {item["kind"] for item in list_items(member, kind="specialty")} == {"specialty"}


def test_name_is_suggested_once_with_its_nearest_address(member, load_providers):
    nearest = build_doctor(1, miles=1)
    load_providers([build_doctor(1, miles=20, street="1 Main St", city="Round Rock"), nearest])

    assert list_items(member, q="rui", kind="doctor", **AUSTIN) == [
        {
            "kind": "doctor",
            "code": get_provider_id(nearest),
            "label": "Dr. Ana Ruiz",
            "description": "Cardiology · Austin, TX",
            "synonyms": [],
            "category": None,
            "providerType": "doctor",
        }
    ]


def test_name_beyond_50_miles_is_not_suggested(member, load_providers):
    load_providers([build_doctor(1, miles=51)])

    assert list_items(member, q="rui", kind="doctor", **AUSTIN) == []


def test_without_a_kind_every_kind_is_suggested(member, load_providers):
    load_providers([build_doctor(1, name="Dr. Ann Hearth")])

    kinds = {item["kind"] for item in list_items(member, q="heart", **AUSTIN)}

    assert kinds == {"service", "specialty", "doctor"}
