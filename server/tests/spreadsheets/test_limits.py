import pytest

from gable.core.errors import TooLargeError
from gable.features.rates.parsing import parse_rates
from gable.spreadsheets.schemas import ImportSource
from tests.support.import_files import (
    RATE_HEADER,
    build_csv,
    build_workbook,
    serialize_workbook,
    upload_properties,
    upload_rates,
)


def build_rate_file(row_count):
    return build_csv(RATE_HEADER, *(f"A{index},Door,NO,10" for index in range(row_count)))


def build_sparse_workbook():
    workbook = build_workbook(Rates=[RATE_HEADER.split(",")])
    workbook["Rates"]["BZ1000000"] = "x"
    return serialize_workbook(workbook)


@pytest.mark.parametrize("upload_file", [upload_rates, upload_properties])
@pytest.mark.parametrize("byte_count", [50_000_001, 51_000_000])
async def test_file_over_50_mb_is_refused(admin_client, upload_file, byte_count):
    response = await upload_file(admin_client, b"x" * byte_count)

    assert response.status_code == 413
    assert "50 MB" in response.json()["message"]


def test_rate_set_of_50000_rows_is_accepted():
    report, _ = parse_rates(ImportSource(build_rate_file(50_000)))

    assert report.accepted_count == 50_000


async def test_rate_set_over_50000_rows_is_refused(admin_client):
    response = await upload_rates(admin_client, build_rate_file(50_001))

    assert response.status_code == 413
    assert "50,000 rows" in response.json()["message"]


async def test_property_file_over_250000_rows_is_refused(admin_client):
    response = await upload_properties(admin_client, b"reference,address\n" + b"1,x\n" * 250_001)

    assert response.status_code == 413
    assert "250,000 rows" in response.json()["message"]


def test_file_longer_than_a_worksheet_is_refused():
    with pytest.raises(TooLargeError):
        parse_rates(ImportSource(build_csv(RATE_HEADER) + b"\n" * 1_048_576))


async def test_workbook_over_memory_limit_is_refused(admin_client):
    response = await upload_rates(admin_client, build_sparse_workbook())

    assert response.status_code == 413
    assert "1 GB of memory" in response.json()["message"]


async def test_import_works_after_worker_exceeds_memory_limit(admin_client):
    await upload_rates(admin_client, build_sparse_workbook())

    response = await upload_rates(admin_client, build_rate_file(1))

    assert response.json()["acceptedCount"] == 1
