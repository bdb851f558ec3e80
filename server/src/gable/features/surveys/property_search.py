from sqlalchemy import ColumnElement

from gable.models.properties import Property


def build_search_conditions(search: str) -> list[ColumnElement[bool]]:
    """Match a Property whose reference, address or postcode contains each word of `search`."""
    return [Property.search_text.contains(word, autoescape=True) for word in search.lower().split()]
