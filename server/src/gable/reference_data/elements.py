from dataclasses import dataclass

from gable.models.enums import PropertyType, SurveyType

MAX_REMAINING_LIFE_YEARS = 60
REMAINING_LIFE_PERCENT_BY_GRADE = {1: 80, 2: 50, 3: 15, 4: 0}


@dataclass(frozen=True)
class Element:
    key: str
    label: str
    section: str
    planning_life_years: int
    belongs_to_block: bool = False

    def get_suggested_life(self, grade: int) -> int:
        years = (self.planning_life_years * REMAINING_LIFE_PERCENT_BY_GRADE[grade] + 50) // 100
        return min(years, MAX_REMAINING_LIFE_YEARS)


ELEMENTS = (
    Element("roof_covering", "Roof covering", "Roof", 60),
    Element("roof_structure", "Roof structure", "Roof", 80, belongs_to_block=True),
    Element("chimney", "Chimney", "Roof", 50, belongs_to_block=True),
    Element("fascias_and_soffits", "Fascias and soffits", "Roof", 30, belongs_to_block=True),
    Element("gutters_and_downpipes", "Gutters and downpipes", "Roof", 30, belongs_to_block=True),
    Element("wall_structure", "Wall structure", "Walls", 80, belongs_to_block=True),
    Element("wall_finish", "Wall finish", "Walls", 60, belongs_to_block=True),
    Element("windows", "Windows", "Windows and doors", 30),
    Element("front_door", "Front door", "Windows and doors", 30),
    Element("rear_door", "Rear door", "Windows and doors", 30),
    Element("kitchen", "Kitchen", "Inside", 20),
    Element("bathroom", "Bathroom", "Inside", 30),
    Element("separate_wc", "Separate WC", "Inside", 30),
    Element("internal_finishes", "Internal finishes", "Inside", 60),
    Element("internal_doors_and_stairs", "Internal doors and stairs", "Inside", 40),
    Element("heat_source", "Heat source", "Heating", 15),
    Element("radiators_and_pipework", "Radiators and pipework", "Heating", 30),
    Element("hot_water_cylinder", "Hot water cylinder", "Heating", 25),
    Element("loft_insulation", "Loft insulation", "Heating", 40),
    Element("wiring", "Wiring", "Electrics", 30),
    Element("consumer_unit", "Consumer unit", "Electrics", 30),
    Element("extractor_fans", "Extractor fans", "Electrics", 10),
    Element("smoke_alarms", "Smoke alarms", "Electrics", 10),
    Element("carbon_monoxide_alarm", "Carbon monoxide alarm", "Electrics", 10),
    Element("fences_and_gates", "Fences and gates", "Outside", 20, belongs_to_block=True),
    Element("paths_and_drives", "Paths and drives", "Outside", 40, belongs_to_block=True),
    Element("drainage", "Drainage", "Outside", 60, belongs_to_block=True),
    Element("outbuildings", "Outbuildings", "Outside", 40, belongs_to_block=True),
)

ELEMENTS_BY_KEY = {element.key: element for element in ELEMENTS}


@dataclass(frozen=True)
class ElementList:
    keys: tuple[str, ...]
    # Elements that cannot be marked Not present.
    required_keys: tuple[str, ...]


ALL_KEYS = tuple(ELEMENTS_BY_KEY)
FLAT_KEYS = tuple(element.key for element in ELEMENTS if not element.belongs_to_block)
FLAT_REQUIRED_KEYS = (
    "windows",
    "front_door",
    "kitchen",
    "bathroom",
    "internal_finishes",
    "heat_source",
    "wiring",
)
HOUSE_REQUIRED_KEYS = ("roof_covering", "roof_structure", "wall_structure", *FLAT_REQUIRED_KEYS)

# A survey stores its list's name, so a released list never changes: add a new version instead.
ELEMENT_LISTS = {
    "empty": ElementList((), ()),
    "house_v1": ElementList(ALL_KEYS, HOUSE_REQUIRED_KEYS),
    "flat_v1": ElementList(FLAT_KEYS, FLAT_REQUIRED_KEYS),
    "other_v1": ElementList(ALL_KEYS, ()),
}

CURRENT_LIST_NAMES = {
    PropertyType.HOUSE: "house_v1",
    PropertyType.BUNGALOW: "house_v1",
    PropertyType.FLAT: "flat_v1",
    PropertyType.MAISONETTE: "flat_v1",
    PropertyType.OTHER: "other_v1",
}


def get_element_list_name(survey_type: SurveyType, property_type: PropertyType) -> str:
    if survey_type != SurveyType.STOCK_CONDITION:
        return "empty"
    return CURRENT_LIST_NAMES[property_type]
