def build_identifier_key(identifier: str) -> str:
    """Drop letter case and leading zeros, which spreadsheets change without being asked."""
    return identifier.casefold().lstrip("0")
