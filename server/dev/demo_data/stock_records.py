from uuid import uuid5

from dev.demo_data.properties import PropertyFields
from dev.demo_data.random_source import RandomSource
from dev.demo_data.record_writer import SURVEY_PARENT, Parent, RecordWriter
from dev.demo_data.repair_records import add_defect_records
from dev.demo_data.source_tables import ELEMENT_PROFILES, list_defects
from dev.demo_data.survey_plans import SurveyPlan
from gable.models.enums import PhotoParentType, PropertyType, RepairPriority, SurveyStatus
from gable.models.records import ElementFinding
from gable.reference_data.elements import (
    CURRENT_LIST_NAMES,
    ELEMENT_LISTS,
    ELEMENTS_BY_KEY,
    MAX_REMAINING_LIFE_YEARS,
    Element,
)

# The share of its life that an element has used when it reaches grades 2, 3 and 4.
GRADE_WEAR_THRESHOLDS = (0.36, 0.74, 0.92)
FLAT_TYPES = (PropertyType.FLAT, PropertyType.MAISONETTE)
FLAT_ABSENCE_PROBABILITIES = {"roof_covering": 0.7, "loft_insulation": 0.7, "rear_door": 0.8}
# Each element's rate code and maximum quantity.
REFURBISHMENT_ITEMS = {
    "roof_covering": ("D20140", 240),
    "wall_finish": ("D15210", 260),
    "windows": ("D30110", 22),
    "kitchen": ("D50110", 1),
    "bathroom": ("D51110", 2),
    "internal_finishes": ("D41020", 380),
    "heat_source": ("D60110", 1),
    "wiring": ("D70110", 1),
}


def add_stock_records(writer: RecordWriter, plan: SurveyPlan, property_: PropertyFields) -> None:
    is_flat = property_.property_type in FLAT_TYPES
    scene = "block" if is_flat else "house" if property_.property_type == "house" else "bungalow"
    writer.add_optional_photo(SURVEY_PARENT, scene=scene, caption="Front elevation")

    element_list = ELEMENT_LISTS[CURRENT_LIST_NAMES[property_.property_type]]
    keys = element_list.keys
    if plan.status == SurveyStatus.IN_PROGRESS:
        keys = keys[: writer.random.randint(8, len(keys) - 6)]

    for key in keys:
        absence_probability = ELEMENT_PROFILES[key].absence_probability
        if is_flat:
            absence_probability = FLAT_ABSENCE_PROBABILITIES.get(key, absence_probability)
        if writer.random.choose_boolean(absence_probability):
            add_finding(writer, key)
        else:
            add_graded_element(writer, plan, ELEMENTS_BY_KEY[key], property_.build_year)


def choose_wear(random: RandomSource, element: Element, property_age_years: int) -> float:
    """Return the share of its life that `element` has used, which the property's age limits."""
    max_wear = min(property_age_years / element.planning_life_years, 0.9 + property_age_years / 600)
    return random.uniform(0, max_wear) * ELEMENT_PROFILES[element.key].wear_factor


def add_graded_element(
    writer: RecordWriter, plan: SurveyPlan, element: Element, build_year: int
) -> None:
    random = writer.random
    is_refurbished = plan.needs_refurbishment and element.key in REFURBISHMENT_ITEMS
    has_failed = is_refurbished or random.choose_boolean(0.01)
    wear = 1 if has_failed else choose_wear(random, element, plan.visit_time.year - build_year)
    grade = 1 + sum(wear >= threshold for threshold in GRADE_WEAR_THRESHOLDS)
    life_years = round(element.planning_life_years * max(1 - wear, 0))
    recorded_life = (
        min(life_years, MAX_REMAINING_LIFE_YEARS) if random.choose_boolean(0.85) else None
    )

    if grade <= 2:
        notes = ELEMENT_PROFILES[element.key].description if random.choose_boolean(0.25) else ""
        add_finding(writer, element.key, grade, recorded_life, notes)
        return

    defect = random.choice(list_defects(element.key))
    parent = add_finding(writer, element.key, grade, recorded_life, defect.notes)
    writer.add_optional_photo(parent, scene=element.key, caption=defect.location)
    if is_refurbished:
        rate_code, max_quantity = REFURBISHMENT_ITEMS[element.key]
        renewal = defect.model_copy(update={"rate_code": rate_code, "max_quantity": max_quantity})
        writer.add_repair(parent, renewal, RepairPriority.PLANNED)
    elif grade == 4 or random.choose_boolean(0.6):
        add_defect_records(writer, parent, defect, is_serious=grade == 4)


def add_finding(
    writer: RecordWriter,
    element_key: str,
    grade: int | None = None,
    life_years: int | None = None,
    notes: str = "",
) -> Parent:
    finding_id = writer.add_record(
        ElementFinding,
        uuid5(writer.survey_id, element_key),
        element=element_key,
        grade=grade,
        not_present=grade is None,
        remaining_life_years=life_years,
        renewal_year=None if life_years is None else writer.record_time.year + life_years,
        notes=notes,
    )
    return Parent(PhotoParentType.ELEMENT, finding_id)
