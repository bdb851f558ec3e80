import re

COMPACT_POSTCODE_PATTERN = re.compile(r"([A-Z]{1,2}[0-9][A-Z0-9]?)([0-9][A-Z]{2})")


def match_postcode(text: str) -> re.Match[str] | None:
    return COMPACT_POSTCODE_PATTERN.fullmatch("".join(text.upper().split()))


def normalize_postcode(text: str) -> str:
    match = match_postcode(text)
    return " ".join(match.groups() if match else text.upper().split())
