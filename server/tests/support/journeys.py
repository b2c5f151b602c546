from forecost.geocoding.places import load_places
from tests.support.search import KNEE_MRI, search_page


def estimate_knee_mri(client):
    """Search by ZIP code as the app does, and return the quote response of the one result."""
    with client.application.app_context():
        load_places()
    client.patch("/benefits", json={"coverageType": "self"})
    [location] = client.get("/geocode?q=78701").json
    page = search_page(client, "service", "knee MRI", lat=location["lat"], lng=location["lng"])
    [provider] = page["items"]
    return client.get(f"/providers/{provider['id']}/quote?service={KNEE_MRI}").json
