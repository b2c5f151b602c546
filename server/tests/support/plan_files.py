import csv

PLAN_ID = "11111TX0010001-01"
IMAGING = "Imaging (CT/PET Scans, MRIs)"
PRIMARY_CARE = "Primary Care Visit to Treat an Injury or Illness"


def write_plan_files(directory, attributes=None, benefit=None, year=2026):
    """Write one plan with one benefit, and return the attribute paths and the benefit paths."""
    key_cells = {"BusinessYear": year, "PlanId": PLAN_ID}
    attribute_cells = {"PlanMarketingName": "Silver", "TEHBDedInnTier1Individual": "$2,000 "}
    benefit_cells = {
        "BenefitName": IMAGING,
        "IsCovered": "Covered",
        "CopayInnTier1": "$50.00",
        "CoinsInnTier1": "Not Applicable",
    }
    return (
        [_write_row(directory / "plans.csv", key_cells | attribute_cells | (attributes or {}))],
        [_write_row(directory / "benefits.csv", key_cells | benefit_cells | (benefit or {}))],
    )


def _write_row(path, cells):
    with path.open("w", newline="") as csv_file:
        csv.writer(csv_file).writerows([cells.keys(), cells.values()])
    return path
