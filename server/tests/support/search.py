from forecost.providers.records import ProviderType
from forecost.search.area import MILES_PER_DEGREE
from tests.support.providers import AUSTIN, CARDIOLOGY, build_entry

KNEE_MRI = "73721"
NEW_PATIENT_VISIT = "99203"
ARTHROSCOPY = "29881"


def build_facility(npi, miles=0, **overrides):
    """Return an imaging center that is `miles` north of downtown Austin."""
    return build_entry(npi=npi, lat=AUSTIN["lat"] + miles / MILES_PER_DEGREE, **overrides)


def build_doctor(npi, miles=0, **overrides):
    """Return a cardiologist who is `miles` north of downtown Austin."""
    doctor = {"type": ProviderType.DOCTOR, "name": "Dr. Ana Ruiz", "taxonomy_codes": (CARDIOLOGY,)}
    return build_facility(npi, miles, **doctor | overrides)


def send_search(client, kind, term, **parameters):
    return client.get("/providers", query_string={"kind": kind, "term": term} | AUSTIN | parameters)


def search_page(client, kind, term, **parameters):
    response = send_search(client, kind, term, **parameters)
    assert response.status_code == 200, response.json
    return response.json


def search_rows(client, kind, term, **parameters):
    """Return the rows of all pages."""
    page = search_page(client, kind, term, **parameters)
    rows = page["items"]
    while page["nextCursor"]:
        page = search_page(client, kind, term, **parameters, cursor=page["nextCursor"])
        rows += page["items"]
    return rows


def search_npis(client, kind, term, **parameters):
    return [int(row["npi"]) for row in search_rows(client, kind, term, **parameters)]
