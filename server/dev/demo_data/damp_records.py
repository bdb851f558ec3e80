from decimal import Decimal

from dev.demo_data.properties import PropertyFields
from dev.demo_data.record_writer import Parent, RecordWriter
from dev.demo_data.source_tables import list_defects
from dev.demo_data.survey_plans import SurveyPlan
from gable.features.sync.completion import SEVERITIES_REQUIRING_PHOTO
from gable.models.enums import DampCause, DampSeverity, PhotoParentType, RepairPriority
from gable.models.records import DampFinding

CAUSE_WEIGHTS = {
    DampCause.CONDENSATION: 5,
    DampCause.PENETRATING: 2,
    DampCause.RISING: 1,
    DampCause.LEAK: 2,
}
SEVERITY_WEIGHTS = {DampSeverity.MINOR: 10, DampSeverity.MODERATE: 8, DampSeverity.SEVERE: 1}
# Minimum area in tenths of a square metre, minimum humidity, and the repair's priority.
SEVERITY_PROFILES = {
    DampSeverity.MINOR: (2, 55, RepairPriority.PLANNED),
    DampSeverity.MODERATE: (10, 64, RepairPriority.ROUTINE),
    DampSeverity.SEVERE: (30, 76, RepairPriority.URGENT),
}


def add_damp_records(writer: RecordWriter, plan: SurveyPlan, property_: PropertyFields) -> None:
    random = writer.random
    bedrooms = [f"Bedroom {index + 1}" for index in range(property_.bedrooms)]
    all_rooms = ["Living room", "Kitchen", "Bathroom", "Hall", *bedrooms]
    *damp_rooms, dry_room = random.sample(all_rooms, random.randint(2, 4))
    cause = random.choose_weighted(CAUSE_WEIGHTS)

    for index, room in enumerate(damp_rooms):
        is_severe = plan.has_severe_room and index == 0
        severity = DampSeverity.SEVERE if is_severe else random.choose_weighted(SEVERITY_WEIGHTS)
        add_damp_room(writer, room, severity, cause)
    writer.add_record(
        DampFinding,
        room=dry_room,
        severity=DampSeverity.NONE,
        area_m2=None,
        cause=DampCause.UNKNOWN,
        humidity_pct=random.randint(42, 55),
        notes="",
    )


def add_damp_room(
    writer: RecordWriter, room: str, severity: DampSeverity, cause: DampCause
) -> None:
    random = writer.random
    min_area_tenths, min_humidity, priority = SEVERITY_PROFILES[severity]
    defect = random.choice(list_defects(cause)).model_copy(update={"location": room})
    finding_id = writer.add_record(
        DampFinding,
        room=room,
        severity=severity,
        area_m2=Decimal(random.randint(min_area_tenths, min_area_tenths * 2)) / 10,
        cause=cause,
        humidity_pct=min_humidity + random.randint(0, 10),
        notes=defect.notes,
    )
    parent = Parent(PhotoParentType.DAMP, finding_id)
    if severity in SEVERITIES_REQUIRING_PHOTO:
        writer.add_photo(parent, scene=cause, caption=f"{room}, worst area")
    writer.add_repair(parent, defect, priority)
