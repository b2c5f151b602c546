import pytest
from hypothesis import given, strategies

from forecost.catalog.lookup import list_services
from forecost.catalog.matching import (
    filter_services,
    resolve_service,
    resolve_specialty,
    suggest_services,
    suggest_specialties,
)


def list_labels(items):
    return [item.label for item in items]


def test_group_is_suggested_before_its_most_common_members():
    suggestions = suggest_services("MR", limit=3)

    assert list_labels(suggestions) == [
        "MRI",
        "Knee MRI, no contrast",
        "Lower back MRI, no contrast",
    ]


@pytest.mark.parametrize(
    ("text", "expected_label"),
    [
        ("xray", "X-ray"),
        ("x-r", "X-ray"),
        ("cat sca", "CT scan"),
        ("blood test", "Blood test"),
        ("kne mr", "Knee MRI, no contrast"),
        ("mamogram", "Mammogram"),
        ("7372", "Knee MRI, no contrast"),
    ],
)
def test_first_service_suggestion(text, expected_label):
    assert list_labels(suggest_services(text, limit=1)) == [expected_label]


def test_group_and_service_with_one_label_are_suggested_once():
    labels = list_labels(suggest_services("physical therapy", limit=10))

    assert labels.count("Physical therapy") == 1


@pytest.mark.parametrize(
    ("term", "expected_code"),
    [
        ("MRI", "73721"),
        ("  KNEE   mri ", "73721"),
        ("mri of the knee", "73721"),
        ("left hip MRI scan", "73721-hip"),
        ("mri wrist", "73221-wrist"),
        ("knee mri with contrast", "73722"),
        ("knee mri with and without contrast", "73723"),
        ("pelvic mri without dye", "72195"),
        ("xray", "71046"),
        ("X Rays", "71046"),
        ("cat scan", "74177"),
        ("cat scan of the head", "70450"),
        ("blood test", "85025"),
        ("vitamin d blood test", "82306"),
        ("ecg", "93000"),
        ("colonscopy", "45378-screening"),
        ("diagnostic colonoscopy", "45378"),
        (" 70551 ", "70551"),
        ("s9083", "S9083"),
    ],
)
def test_term_resolves_to_a_service(term, expected_code):
    assert resolve_service(term).code == expected_code


def test_shared_billing_code_resolves_to_the_diagnostic_service():
    assert resolve_service("45378").label == "Diagnostic colonoscopy"


def test_every_label_resolves_to_its_service():
    assert [resolve_service(service.label) for service in list_services()] == list_services()


@pytest.mark.parametrize("term", ["knee", "surgery", "MR", "the", "--"])
def test_ambiguous_term_resolves_to_no_service(term):
    assert resolve_service(term) is None


@pytest.mark.parametrize(
    "term",
    ["mastectomy", "shoulder replacement", "transplant", "dental x-ray", "vitamin a", "73720"],
)
def test_service_outside_the_catalog_does_not_resolve_to_a_similar_one(term):
    assert resolve_service(term) is None


def test_term_without_a_match_gets_near_matches():
    assert "Knee replacement" in list_labels(suggest_services("shoulder replacement", limit=3))


def test_unrelated_text_gets_no_suggestion():
    assert suggest_services("zzqqxx", limit=5) == []


@pytest.mark.parametrize(
    ("term", "expected_code"),
    [
        (" CARDIOLOGY ", "cardiology"),
        ("cardiologists", "cardiology"),
        ("cardiolgy", "cardiology"),
        ("heart doctor", "cardiology"),
        ("pediatric cardiologist", "pediatric_cardiology"),
        ("ob/gyn", "obstetrics_gynecology"),
        ("ENT", "otolaryngology"),
        ("urology", "urology"),
        ("neurology", "neurology"),
        ("primary care doctor", "primary_care"),
    ],
)
def test_term_resolves_to_a_specialty(term, expected_code):
    assert resolve_specialty(term).code == expected_code


@pytest.mark.parametrize("term", ["doctor", "dental health", "virology", "animal hospital"])
def test_unknown_term_resolves_to_no_specialty(term):
    assert resolve_specialty(term) is None


@pytest.mark.parametrize("text", ["card", "heart doc", "cardiolgy", "cardeologey"])
def test_cardiology_is_suggested_first(text):
    assert list_labels(suggest_specialties(text, limit=1)) == ["Cardiology"]


def test_filter_returns_every_matching_service_and_no_group():
    assert [service.code for service in filter_services("mammogram")] == ["77067", "77066", "77065"]


def test_blank_filter_returns_every_service():
    assert filter_services("  ") == list_services()


@given(strategies.text(max_size=80))
def test_any_text_gives_at_most_limit_suggestions(text):
    assert len(suggest_services(text, limit=5)) <= 5
