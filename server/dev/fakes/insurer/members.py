"""The test members. Each of them can log in at every sample insurer."""

from dataclasses import dataclass
from enum import StrEnum, auto

PASSWORD = "test"


class Fault(StrEnum):
    REJECTED = auto()
    OUTAGE = auto()
    SLOW = auto()


@dataclass(frozen=True)
class Claim:
    type: str
    deductible: int = 0
    copay: int = 0


@dataclass(frozen=True)
class Member:
    username: str
    description: str
    member_id: str
    claims: tuple[Claim, ...] = ()
    has_imported_plan: bool = True
    # Applies to claims and token refreshes, so that the member can still link.
    fault_after_linking: Fault | None = None

    @property
    def patient_id(self) -> str:
        return f"patient-{self.username}"


# $1,500 toward the deductible and $1,860 toward the out-of-pocket maximum.
STANDARD_CLAIMS = (
    Claim("professional", copay=25),
    Claim("professional", deductible=180),
    Claim("professional", copay=60),
    Claim("institutional", deductible=1320),
    Claim("pharmacy", copay=95),
    Claim("professional", copay=180),
)
SPECIALTY_DRUG_CLAIMS = (Claim("pharmacy", copay=890),) * 6
FAMILY_CLAIMS = (Claim("professional", copay=25), Claim("institutional", deductible=800))

MEMBERS = {
    member.username: member
    for member in (
        Member("standard", "$500 of a $2,000 deductible left", "ZGP730164821", STANDARD_CLAIMS),
        Member("unmet", "The whole $2,000 deductible left", "ZGP730165307"),
        Member(
            "capped",
            "$300 left to the out-of-pocket maximum",
            "ZGP730169154",
            STANDARD_CLAIMS + SPECIALTY_DRUG_CLAIMS,
        ),
        Member("family", "Family coverage", "ZGP730162268", FAMILY_CLAIMS),
        Member("unmatched", "Has to pick a plan", "ZGP730167713", has_imported_plan=False),
        Member(
            "expired",
            "Links, then the link expires",
            "ZGP730163590",
            fault_after_linking=Fault.REJECTED,
        ),
        Member(
            "outage",
            "Links, then the insurer is down",
            "ZGP730168046",
            fault_after_linking=Fault.OUTAGE,
        ),
    )
}
