from datetime import timedelta
from uuid import UUID

from dev.demo_data.properties import PropertyFields
from dev.demo_data.record_writer import SURVEY_PARENT, Parent, RecordWriter
from dev.demo_data.source_tables import Defect, list_defects
from dev.demo_data.survey_plans import SurveyPlan
from gable.models.enums import HazardUrgency, PhotoParentType, RepairPriority
from gable.reference_data.elements import CURRENT_LIST_NAMES, ELEMENT_LISTS

SERIOUS_PRIORITY_WEIGHTS = {RepairPriority.URGENT: 3, RepairPriority.ROUTINE: 2}
MINOR_PRIORITY_WEIGHTS = {RepairPriority.ROUTINE: 3, RepairPriority.PLANNED: 2}
URGENCY_WEIGHTS = {
    HazardUrgency.EMERGENCY: 3,
    HazardUrgency.SIGNIFICANT: 3,
    HazardUrgency.MONITOR: 4,
}
PRIORITIES_BY_URGENCY = {
    HazardUrgency.EMERGENCY: RepairPriority.EMERGENCY,
    HazardUrgency.SIGNIFICANT: RepairPriority.URGENT,
    HazardUrgency.MONITOR: RepairPriority.ROUTINE,
}
# Keeps the emergency in schedule.csv the only one that is still open.
MIN_EMERGENCY_AGE = timedelta(days=21)


def add_repairs_records(writer: RecordWriter, _plan: SurveyPlan, property_: PropertyFields) -> None:
    random = writer.random
    element_keys = ELEMENT_LISTS[CURRENT_LIST_NAMES[property_.property_type]].keys
    for element_key in random.sample(element_keys, random.randint(3, 8)):
        defect = random.choice(list_defects(element_key))
        line_id = add_defect_records(
            writer, SURVEY_PARENT, defect, is_serious=random.choose_boolean(0.3)
        )
        writer.add_optional_photo(
            Parent(PhotoParentType.REPAIR, line_id), scene=element_key, caption=defect.location
        )


def add_defect_records(
    writer: RecordWriter, parent: Parent, defect: Defect, *, is_serious: bool
) -> UUID:
    """Add the repair line for `defect`, and sometimes its hazard. Return the line's id."""
    random = writer.random
    weights = SERIOUS_PRIORITY_WEIGHTS if is_serious else MINOR_PRIORITY_WEIGHTS
    priority = random.choose_weighted(weights)
    if is_serious and defect.hazard_category and random.choose_boolean(0.7):
        urgency = random.choose_weighted(URGENCY_WEIGHTS)
        is_recent = random.current_time - writer.record_time < MIN_EMERGENCY_AGE
        if is_recent and urgency == HazardUrgency.EMERGENCY:
            urgency = HazardUrgency.MONITOR
        writer.add_hazard(parent, defect, urgency)
        priority = PRIORITIES_BY_URGENCY[urgency]
    notes = defect.notes if parent == SURVEY_PARENT else ""
    return writer.add_repair(parent, defect, priority, notes)
