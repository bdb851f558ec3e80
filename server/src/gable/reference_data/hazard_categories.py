"""The 21 hazards of England's Housing Health and Safety Rating System, June 2026 revision."""

from dataclasses import dataclass


@dataclass(frozen=True)
class HazardCategory:
    key: str
    label: str
    group: str


HAZARD_CATEGORIES = (
    HazardCategory("falls_on_the_level", "Falls on the level", "Accidents"),
    HazardCategory("falling_on_stairs", "Falling on stairs", "Accidents"),
    HazardCategory("falling_between_levels", "Falling between levels", "Accidents"),
    HazardCategory("fire_and_explosions", "Fire and explosions", "Accidents"),
    HazardCategory("flames_and_hot_surfaces", "Flames and hot surfaces", "Accidents"),
    HazardCategory(
        "collisions_entrapment_and_ergonomics", "Collisions, entrapment and ergonomics", "Accidents"
    ),
    HazardCategory(
        "structural_collapse_and_falling_elements",
        "Structural collapse and falling elements",
        "Accidents",
    ),
    HazardCategory("electrical_hazards", "Electrical hazards", "Accidents"),
    HazardCategory("excess_cold", "Excess cold", "Physiological"),
    HazardCategory("radiation", "Radiation", "Physiological"),
    HazardCategory("damp_and_mould_growth", "Damp and mould growth", "Physiological"),
    HazardCategory("lead", "Lead", "Physiological"),
    HazardCategory("indoor_air_pollutants", "Indoor air pollutants", "Physiological"),
    HazardCategory("excess_heat", "Excess heat", "Physiological"),
    HazardCategory("asbestos_and_mineral_fibres", "Asbestos and mineral fibres", "Physiological"),
    HazardCategory("domestic_hygiene", "Domestic hygiene", "Infection"),
    HazardCategory("water_supply", "Water supply", "Infection"),
    HazardCategory("crowding_and_space", "Crowding and space", "Psychological"),
    HazardCategory("entry_by_intruders", "Entry by intruders", "Psychological"),
    HazardCategory("noise", "Noise", "Psychological"),
    HazardCategory(
        "lighting_and_obstructed_views", "Lighting and obstructed views", "Psychological"
    ),
)

HAZARD_CATEGORY_LABELS = {category.key: category.label for category in HAZARD_CATEGORIES}
