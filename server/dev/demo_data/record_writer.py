from dataclasses import dataclass, field
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from dev.demo_data.organisation import DemoRateSet
from dev.demo_data.random_source import RandomSource
from dev.demo_data.row_buffer import RowBuffer
from dev.demo_data.source_tables import Defect
from gable.features.sync.pricing import calculate_line_total
from gable.models.enums import (
    CaptureSource,
    HazardLikelihood,
    HazardUrgency,
    PhotoParentType,
    RepairPriority,
)
from gable.models.records import Hazard, Photo, RepairLine, SurveyRecord

MEASURED_UNITS = ("SM", "LM", "CM")
MAX_OPTIONAL_PHOTO_AGE = timedelta(days=550)
LIKELIHOODS_BY_URGENCY = {
    HazardUrgency.EMERGENCY: HazardLikelihood.HIGH,
    HazardUrgency.SIGNIFICANT: HazardLikelihood.MEDIUM,
    HazardUrgency.MONITOR: HazardLikelihood.LOW,
}


@dataclass(frozen=True)
class Parent:
    parent_type: PhotoParentType
    parent_id: UUID | None


SURVEY_PARENT = Parent(PhotoParentType.SURVEY, None)


@dataclass
class RecordWriter:
    """Adds one survey's records to `rows`, in increasing recorded_at order."""

    random: RandomSource
    rows: RowBuffer
    scenes_by_remote_key: dict[str, str]
    survey_id: UUID
    surveyor_id: UUID
    rate_set: DemoRateSet
    coordinates: tuple[float, float]
    record_time: datetime
    totals_by_priority: dict[RepairPriority, int] = field(default_factory=dict)

    def add_record(
        self, model: type[SurveyRecord], record_id: UUID | None = None, **values: object
    ) -> UUID:
        record_id = record_id or self.random.generate_id()
        self.record_time += timedelta(seconds=self.random.randint(40, 110))
        self.rows.add_row(
            model,
            id=record_id,
            survey_id=self.survey_id,
            surveyor_id=self.surveyor_id,
            updated_by_id=self.surveyor_id,
            recorded_at=self.record_time,
            updated_at=self.record_time,
            received_at=self.record_time,
            deleted=False,
            **values,
        )
        return record_id

    def add_photo(self, parent: Parent, *, scene: str, caption: str) -> None:
        remote_key = self.random.generate_id().hex
        self.scenes_by_remote_key[remote_key] = scene
        self.add_record(
            Photo,
            **vars(parent),
            caption=caption,
            taken_at=self.record_time,
            lat=self.coordinates[0],
            lng=self.coordinates[1],
            capture_source=CaptureSource.CAMERA,
            remote_key=remote_key,
        )

    def add_optional_photo(self, parent: Parent, *, scene: str, caption: str) -> None:
        """Add the photo only to a recent survey, which limits the number of files."""
        if self.random.current_time - self.record_time < MAX_OPTIONAL_PHOTO_AGE:
            self.add_photo(parent, scene=scene, caption=caption)

    def add_hazard(self, parent: Parent, defect: Defect, urgency: HazardUrgency) -> None:
        hazard_id = self.add_record(
            Hazard,
            **vars(parent),
            category=defect.hazard_category,
            likelihood=LIKELIHOODS_BY_URGENCY[urgency],
            urgency=urgency,
            description=defect.hazard_description,
        )
        self.add_optional_photo(
            Parent(PhotoParentType.HAZARD, hazard_id), scene=defect.subject, caption=defect.notes
        )

    def add_repair(
        self, parent: Parent, defect: Defect, priority: RepairPriority, notes: str = ""
    ) -> UUID:
        item = self.rate_set.items_by_code[defect.rate_code]
        if item.unit in MEASURED_UNITS:
            quantity = Decimal(self.random.randint(10, defect.max_quantity * 10)) / 10
        else:
            quantity = Decimal(self.random.randint(1, defect.max_quantity))
        line_total = calculate_line_total(unit_rate_pence=item.rate_pence, quantity=quantity)
        self.totals_by_priority[priority] = self.totals_by_priority.get(priority, 0) + line_total
        return self.add_record(
            RepairLine,
            **vars(parent),
            rate_item_id=item.id,
            code=item.code,
            description=item.description,
            unit=item.unit,
            unit_rate_pence=item.rate_pence,
            quantity=quantity,
            line_total_pence=line_total,
            location=defect.location,
            priority=priority,
            notes=notes,
        )
