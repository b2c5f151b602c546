import pytest

from forecost.errors import SourceError
from forecost.imports.csv_files import read_csv_rows

VARIANTS = {
    "clean": b"PlanId,Zip\nA1,02134\n",
    "byte order mark and CRLF": b"\xef\xbb\xbfPlanId,Zip\r\nA1,02134\r\n",
    "semicolons": b"PlanId;Zip\nA1;02134\n",
    "tabs": b"PlanId\tZip\nA1\t02134\n",
    "header case and spacing": b" PLAN ID ,zip\nA1,02134\n",
    "blank rows": b"\nPlanId,Zip\n\n,\nA1,02134\n,\n",
    "title rows": b"Plans of 2026\nsep=,\nPlanId,Zip\nA1,02134\n",
    "no last line break": b"PlanId,Zip\nA1,02134",
    "empty last cell omitted": b"PlanId,Zip,Notes\nA1,02134\n",
    "other columns": b"Zip,Notes,PlanId\n02134,x,A1\n",
    "padding and a trailing comma": b"PlanId,Zip\n\tA1 , 02134,\n",
}


def read_cells(tmp_path, content):
    path = tmp_path / "file.csv"
    path.write_bytes(content)
    return [row.cells for row in read_csv_rows(path, ["PlanId", "Zip"])]


@pytest.mark.parametrize("content", VARIANTS.values(), ids=VARIANTS)
def test_saved_variant_gives_the_same_cells(tmp_path, content):
    assert read_cells(tmp_path, content) == [{"PlanId": "A1", "Zip": "02134"}]


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        (b"PlanId,City\nA1,Boston\n", "lacks these columns: Zip"),
        (b"PlanId,Zip\nA1,Boston,02134\n", "line 2 has more cells than the header"),
        (b"PlanId,Zip\nN\xfa\xf1ez,02134\n", "not UTF-8"),
    ],
)
def test_unreadable_file_names_the_cause(tmp_path, content, expected_cause):
    with pytest.raises(SourceError, match=expected_cause):
        read_cells(tmp_path, content)
