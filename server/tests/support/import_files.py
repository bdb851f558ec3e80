import io

from openpyxl import Workbook

from gable.features.properties.parsing import parse_properties
from gable.features.rates.parsing import parse_rates
from gable.spreadsheets.schemas import ImportSource

RATE_HEADER = "code,description,unit,rate"
PROPERTY_HEADER = "reference,address,postcode,property type,build year,bedrooms"


def build_csv(*lines, encoding="utf-8"):
    return "".join(f"{line}\r\n" for line in lines).encode(encoding)


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        worksheet = workbook.create_sheet(sheet_name)
        for row in rows:
            worksheet.append(row)
    return workbook


def serialize_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def parse_rate_lines(*lines, **source_options):
    return parse_rates(ImportSource(build_csv(*lines), **source_options))


def parse_property_lines(*lines):
    report, properties = parse_properties(ImportSource(build_csv(*lines)))
    return report, list(properties)


def list_messages(row_messages):
    return [(row.line_number, row.message) for row in row_messages]


async def upload_rates(client, content, **form):
    files = {"file": ("rates.csv", content)}
    return await client.post("/rate-sets", files=files, data={"name": "Contract 2027"} | form)


async def upload_properties(client, content, **form):
    files = {"file": ("properties.csv", content)}
    return await client.post("/properties/import", files=files, data=form)
