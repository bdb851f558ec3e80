from collections.abc import Iterator
from dataclasses import dataclass

from dev.demo_data.random_source import RandomSource
from gable.models.enums import PropertyType

NAME_PREFIXES = ["Alder", "Ash", "Beck", "Birch", "Elm", "Fern", "Hazel", "Holt", "Kirk", "Mill"]
NAME_SUFFIXES = ["", "brook", "field", "wood", "croft", "dale", "gate", "stead", "royd", "leigh"]
STREET_TYPES = ["Close", "Road", "Street", "Terrace", "Avenue", "Grove", "Mount", "Row", "Lane"]
BLOCK_TYPES = ["Court", "House", "Grange", "Heights"]
POSTCODE_LETTERS = "ABDEFGHJLNPQRSTUWXYZ"

PROPERTY_TYPE_WEIGHTS = {
    PropertyType.HOUSE: 54,
    PropertyType.FLAT: 28,
    PropertyType.BUNGALOW: 10,
    PropertyType.MAISONETTE: 6,
    PropertyType.OTHER: 4,
}
BUILD_PERIOD_WEIGHTS = {(1895, 1938): 20, (1946, 1964): 32, (1965, 1984): 30, (1985, 2014): 18}
BEDROOM_COUNTS = {
    PropertyType.HOUSE: (2, 3, 3, 4),
    PropertyType.FLAT: (1, 2, 2),
    PropertyType.BUNGALOW: (1, 2),
    PropertyType.MAISONETTE: (2, 3),
    PropertyType.OTHER: (0,),
}
ACCESS_NOTE_WEIGHTS = {
    "": 85,
    "Dog at the property. Phone on arrival.": 4,
    "Tenant is hard of hearing. Knock loudly and wait.": 3,
    "Tenant works nights. Afternoon visits only.": 4,
    "Collect the key from the housing office.": 4,
}


@dataclass(frozen=True)
class PropertyFields:
    address: str
    postcode: str
    property_type: PropertyType
    build_year: int
    bedrooms: int
    access_notes: str = ""


def generate_properties(random: RandomSource) -> Iterator[PropertyFields]:
    """Yield properties indefinitely, a street or block of one type and age at a time."""
    while True:
        property_type = random.choose_weighted(PROPERTY_TYPE_WEIGHTS)
        build_year = random.randint(*random.choose_weighted(BUILD_PERIOD_WEIGHTS))
        unit_letters = "".join(random.choices(POSTCODE_LETTERS, k=2))
        postcode = f"LS{random.randint(4, 28)} {random.randint(1, 9)}{unit_letters}"
        for address in generate_addresses(random, property_type):
            yield PropertyFields(
                address=address,
                postcode=postcode,
                property_type=property_type,
                build_year=build_year,
                bedrooms=random.choice(BEDROOM_COUNTS[property_type]),
                access_notes=random.choose_weighted(ACCESS_NOTE_WEIGHTS),
            )


def generate_addresses(random: RandomSource, property_type: PropertyType) -> list[str]:
    name = random.choice(NAME_PREFIXES) + random.choice(NAME_SUFFIXES)
    street = f"{name} {random.choice(STREET_TYPES)}"
    block = f"{name} {random.choice(BLOCK_TYPES)}"
    numbers = sorted(random.sample(range(1, 60), random.randint(3, 14)))
    match property_type:
        case PropertyType.FLAT:
            return [f"Flat {number}, {block}" for number in numbers]
        case PropertyType.MAISONETTE:
            return [f"{number}A {street}" for number in numbers]
        case PropertyType.OTHER:
            return [f"Community room, {block}"]
        case PropertyType.HOUSE | PropertyType.BUNGALOW:
            return [f"{number} {street}" for number in numbers]
