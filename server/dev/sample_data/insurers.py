"""The fictional insurers, which the generated files and the fake insurer share."""

from dataclasses import dataclass


@dataclass(frozen=True)
class SampleInsurer:
    id: str
    name: str
    issuer_id: str
    has_marketplace_directory: bool = False
    has_version_1_rates: bool = False

    @property
    def brand(self) -> str:
        return self.name.split()[0]

    @property
    def network_id(self) -> str:
        return f"{self.id}-ppo"

    @property
    def product_id(self) -> str:
        return f"{self.issuer_id}TX001"

    @property
    def standard_plan_id(self) -> str:
        return f"{self.product_id}0002-01"

    @property
    def standard_plan_name(self) -> str:
        return f"{self.brand} Silver PPO"


LARKSPUR = SampleInsurer("larkspur", "Larkspur Health", "99901")
INSURERS = {
    insurer.id: insurer
    for insurer in (
        LARKSPUR,
        SampleInsurer("alder", "Alder Mutual", "99902", has_version_1_rates=True),
        SampleInsurer("bluestem", "Bluestem Health Plan", "99903", has_marketplace_directory=True),
        SampleInsurer("harborlight", "Harborlight Health", "99904"),
        SampleInsurer("tamarack", "Tamarack Care", "99905"),
    )
}
