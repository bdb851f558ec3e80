import pytest

from gable.reference_data.elements import ELEMENT_LISTS, ELEMENTS_BY_KEY


@pytest.mark.parametrize(
    ("list_name", "expected_counts"),
    [("house_v1", (28, 10)), ("flat_v1", (18, 7)), ("other_v1", (28, 0))],
)
def test_released_element_list_is_unchanged(list_name, expected_counts):
    element_list = ELEMENT_LISTS[list_name]

    assert (len(element_list.keys), len(element_list.required_keys)) == expected_counts


def test_suggested_life_rounds_half_up():
    assert ELEMENTS_BY_KEY["separate_wc"].get_suggested_life(grade=3) == 5


def test_suggested_life_is_at_most_60_years():
    assert ELEMENTS_BY_KEY["roof_structure"].get_suggested_life(grade=1) == 60
