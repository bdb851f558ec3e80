from datetime import datetime
from pathlib import Path

from jinja2 import Environment, PackageLoader, StrictUndefined

from gable.core.clock import UK_TIME_ZONE, get_current_time, get_uk_date
from gable.features.reports.content import ReportContent
from gable.features.reports.data_urls import load_photo_urls
from gable.models.enums import DampSeverity, HazardUrgency, RepairPriority
from gable.reference_data.hazard_categories import HAZARD_CATEGORY_LABELS
from gable.reference_data.labels import (
    GRADE_LABELS,
    NO_ACCESS_REASON_LABELS,
    SURVEY_TYPE_LABELS,
    format_date,
    format_unit,
)


def format_pence(pence: int) -> str:
    return f"£{pence // 100:,}.{pence % 100:02}"


def format_uk_date(timestamp: datetime) -> str:
    return format_date(get_uk_date(timestamp))


def format_date_time(timestamp: datetime) -> str:
    return f"{format_uk_date(timestamp)}, {timestamp.astimezone(UK_TIME_ZONE):%H:%M}"


ENVIRONMENT = Environment(
    loader=PackageLoader("gable.features.reports"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)
ENVIRONMENT.filters.update(
    format_pence=format_pence,
    format_date=format_uk_date,
    format_date_time=format_date_time,
    format_unit=format_unit,
)
ENVIRONMENT.globals.update(
    DAMP_SEVERITIES=list(DampSeverity),
    GRADE_LABELS=GRADE_LABELS,
    HAZARD_CATEGORY_LABELS=HAZARD_CATEGORY_LABELS,
    HAZARD_URGENCIES=list(HazardUrgency),
    NO_ACCESS_REASON_LABELS=NO_ACCESS_REASON_LABELS,
    REPAIR_PRIORITIES=list(RepairPriority),
    SURVEY_TYPE_LABELS=SURVEY_TYPE_LABELS,
)


def render_html(content: ReportContent, photo_directory: Path) -> str:
    """Render a self-contained document. It reads and resizes photos, so call it in a thread."""
    return ENVIRONMENT.get_template("report.html").render(
        **vars(content),
        photo_urls=load_photo_urls(photo_directory, content.survey.photos),
        generated_at=get_current_time(),
    )
