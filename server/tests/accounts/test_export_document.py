import json
from unittest.mock import ANY

from forecost.accounts.export_document import build_export_document
from forecost.extensions import db
from tests.support.accounts import get_user_id
from tests.support.plans import STANDARD_PLAN_ID
from tests.support.sessions import sign_in

EXPORTED_TABLE_NAMES = {
    "app_user",
    "claim_summary",
    "coverage_corrections",
    "insurance_link",
    "link_attempt",
    "member_coverage",
    "user_session",
}


def load_document(client):
    user_id = get_user_id(client)
    with client.application.app_context():
        return json.loads(build_export_document(user_id))


def test_document_has_the_members_data_and_no_credential(client, login):
    assert load_document(client) == {
        "account": {
            "id": login.link["userId"],
            "auth_provider": "google",
            "subject": ANY,
            "display_name": "Sample Member",
            "email": "member@example.com",
            "created_at": ANY,
        },
        "sessions": [{"created_at": ANY, "expires_at": ANY}],
        "insurer_logins": [{"insurer_id": "larkspur", "status": "linked", "expires_at": ANY}],
        "insurance_link": {
            "insurer_id": "larkspur",
            "insurer_name": "Larkspur Health",
            "member_id_last4": "4821",
            "status": "linked",
            "linked_at": ANY,
            "expires_at": ANY,
        },
        "coverages": [ANY],
    }


def test_coverage_has_its_plan_claim_totals_and_corrections(client, login):
    [coverage] = load_document(client)["coverages"]

    assert coverage == {
        "insurer_id": "larkspur",
        "plan_year": login.link["planYear"],
        "starts_on": ANY,
        "resets_on": ANY,
        "plan_id": STANDARD_PLAN_ID,
        "plan_name": "Larkspur Silver PPO",
        "is_plan_chosen_by_member": False,
        "claim_totals": {
            "cost_shares": {
                "medical_deductible": "1500.00",
                "drug_deductible": "0",
                "out_of_pocket": "1860.00",
            },
            "latest_claim_date": ANY,
            "fetched_at": ANY,
        },
        "corrections": {"coverage_type": "self", "rules": {}},
    }


def test_coverage_that_outlives_its_link_is_exported(client, login):
    client.delete("/links/current")

    [coverage] = load_document(client)["coverages"]

    assert coverage["corrections"]["coverage_type"] == "self"


def test_document_has_nothing_of_another_user(app, login):
    assert load_document(sign_in(app)) == {
        "account": ANY,
        "sessions": [ANY],
        "insurer_logins": [],
        "insurance_link": None,
        "coverages": [],
    }


def test_every_table_of_member_data_is_exported():
    member_table_names = {"app_user"}
    for table in db.metadata.sorted_tables:
        if any(key.column.table.name in member_table_names for key in table.foreign_keys):
            member_table_names.add(table.name)

    assert member_table_names == EXPORTED_TABLE_NAMES | {"data_export"}
