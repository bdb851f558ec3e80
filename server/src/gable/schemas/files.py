from typing import Any


def describe_file_response(media_type: str) -> dict[int | str, dict[str, Any]]:
    """Build the OpenAPI `responses` entry of a route that returns a file."""
    return {200: {"content": {media_type: {"schema": {"type": "string", "format": "binary"}}}}}
