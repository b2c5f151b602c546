"""Imports what an insurer's networks share: its record, its plans and its reviews."""

from contextlib import ExitStack

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert

from forecost.extensions import db
from forecost.imports.configuration.schema import InsurerConfig
from forecost.imports.fingerprints import calculate_fingerprint
from forecost.imports.plans.loading import replace_plans
from forecost.imports.reviews import replace_reviews
from forecost.imports.runs import ImportResult, ImportRun
from forecost.imports.sources import open_source
from forecost.plans.models import Insurer, Network
from forecost.providers.models import Review

PLANS_DATASET = "plans"
REVIEWS_DATASET = "reviews"


def save_insurer(insurer: InsurerConfig) -> None:
    """Create or update the rows of `insurer` and of its networks."""
    values = {
        "name": insurer.name,
        "fhir_base_url": insurer.fhir_base_url.rstrip("/"),
        "client_id": insurer.client_id,
        "client_secret_variable": insurer.client_secret_variable,
        "scopes": " ".join(insurer.scopes),
        "is_retired": False,
    }
    db.session.execute(
        insert(Insurer)
        .values(id=insurer.id, **values)
        .on_conflict_do_update(index_elements=[Insurer.id], set_=values)
    )
    # Inserting an existing network would wait for a running import, which updates its row.
    existing_keys = set(db.session.scalars(select(Network.key).filter_by(insurer_id=insurer.id)))
    for network in insurer.networks:
        if network.id not in existing_keys:
            statement = insert(Network).values(insurer_id=insurer.id, key=network.id)
            db.session.execute(statement.on_conflict_do_nothing())
    db.session.commit()


def retire_unlisted_insurers(listed_insurers: list[InsurerConfig]) -> list[str]:
    """Stop new links to every other insurer, and return the ids of those newly retired."""
    listed_ids = [insurer.id for insurer in listed_insurers]
    retired_ids = db.session.scalars(
        update(Insurer)
        .where(Insurer.id.not_in(listed_ids), ~Insurer.is_retired)
        .values(is_retired=True)
        .returning(Insurer.id)
    ).all()
    db.session.commit()
    return sorted(retired_ids)


def get_network(insurer_id: str, key: str) -> Network:
    return db.session.scalars(select(Network).filter_by(insurer_id=insurer_id, key=key)).one()


def import_plans(run: ImportRun) -> ImportResult | None:
    insurer = run.insurer
    network_id_by_prefix = {
        prefix: get_network(insurer.id, network.id).id
        for network in insurer.networks
        for prefix in network.plan_ids
    }
    fingerprint = calculate_fingerprint(run.downloader, insurer.plan_files, network_id_by_prefix)
    if run.is_unchanged(fingerprint):
        return None

    run.start_step("reading", insurer.plan_files)
    with ExitStack() as stack:
        attribute_paths, benefit_paths = (
            [stack.enter_context(open_source(source, run.downloader)) for source in sources]
            for sources in (insurer.plan_attributes_files, insurer.plan_benefits_files)
        )
        plan_count = replace_plans(
            insurer.id, attribute_paths, benefit_paths, network_id_by_prefix, run.discards
        )
    return ImportResult(fingerprint, {"plans": plan_count})


def import_reviews(run: ImportRun) -> ImportResult | None:
    insurer = run.insurer
    fingerprint = calculate_fingerprint(run.downloader, insurer.review_files)
    if run.is_unchanged(fingerprint):
        return None
    if insurer.reviews_file is None:
        db.session.execute(delete(Review).filter_by(insurer_id=insurer.id))
        return ImportResult(fingerprint, {"reviews": 0})

    run.start_step("reading", insurer.review_files)
    with open_source(insurer.reviews_file, run.downloader) as path:
        review_count = replace_reviews(insurer.id, path, run.discards)
    return ImportResult(fingerprint, {"reviews": review_count})
