from tests.support.fhir import build_bundle, build_claim


def test_every_page_is_read_even_after_an_empty_one(client, insurer):
    first_page = build_bundle(build_claim(100), next_url=f"{insurer.base_url}/page-2")
    insurer.set_replies("ExplanationOfBenefit", first_page)
    insurer.set_replies("page-2", build_bundle(next_url="page-3"))
    insurer.set_replies("page-3", build_bundle(build_claim(20)))
    insurer.link_member(client)

    assert client.get("/benefits").json["deductibleMet"] == "120.00"


def test_failed_later_page_leaves_the_amount_met_unknown(client, insurer):
    insurer.set_replies("ExplanationOfBenefit", build_bundle(build_claim(), next_url="page-2"))
    insurer.set_replies("page-2", ("", 503))
    insurer.link_member(client)

    assert client.get("/benefits").json["deductibleMet"] is None


def test_next_link_to_another_origin_is_not_requested(client, insurer, httpserver):
    page = build_bundle(build_claim(), next_url=httpserver.url_for("/page-2"))
    insurer.set_replies("ExplanationOfBenefit", page)
    insurer.link_member(client)

    response = client.get("/benefits")

    assert response.json["isStale"] is True
    assert httpserver.log == []


def test_cyclic_next_link_stops_at_the_page_limit(client, insurer, monkeypatch):
    monkeypatch.setattr("forecost.clients.fhir.MAXIMUM_PAGE_COUNT", 3)
    insurer.set_replies("ExplanationOfBenefit", build_bundle(next_url="ExplanationOfBenefit"))
    insurer.link_member(client)

    client.get("/benefits")

    assert len(insurer.get_requests("ExplanationOfBenefit")) == 3
