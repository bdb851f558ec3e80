from gable.spreadsheets.headers import ImportField

REFERENCE_ALIASES = (
    "reference",
    "property reference",
    "property ref",
    "prop ref",
    "asset reference",
    "asset ref",
    "uprn",
    "ref",
    "asset id",
    "property id",
)
ADDRESS_ALIASES = (
    "full address",
    "house name",
    "building name",
    "house number",
    "house no",
    "building number",
    "address",
    "property address",
    *(f"{prefix} {number}" for number in range(1, 6) for prefix in ("address line", "address")),
    "street address",
    "street",
    "street name",
)
TOWN_ALIASES = ("locality", "town", "post town", "town/city", "city", "county")
TYPE_ALIASES = ("property type", "dwelling type", "type", "asset type")
BUILD_YEAR_ALIASES = (
    "build year",
    "year built",
    "built",
    "year of construction",
    "construction year",
    "build date",
)
BEDROOM_ALIASES = (
    "bedrooms",
    "bedroom count",
    "beds",
    "number of bedrooms",
    "no of bedrooms",
    "no of beds",
)

REFERENCE_FIELD = ImportField("reference", "reference", REFERENCE_ALIASES, is_required=True)


def list_property_fields(*, is_address_required: bool) -> list[ImportField]:
    return [
        REFERENCE_FIELD,
        ImportField(
            "address",
            "address",
            ADDRESS_ALIASES,
            is_required=is_address_required,
            is_multi_column=True,
        ),
        ImportField("town", "town", TOWN_ALIASES, is_multi_column=True),
        ImportField("postcode", "postcode", ("postcode", "postal code")),
        ImportField("propertyType", "property type", TYPE_ALIASES),
        ImportField("buildYear", "build year", BUILD_YEAR_ALIASES),
        ImportField("bedrooms", "bedrooms", BEDROOM_ALIASES),
        ImportField("accessNotes", "access notes", ("access notes",)),
    ]
