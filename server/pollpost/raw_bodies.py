from typing import Any


def describe_binary_body(media_type: str) -> dict[str, Any]:
    """The `openapi_extra` of a route that reads its request body itself."""
    schema = {"type": "string", "format": "binary"}
    return {"requestBody": {"required": True, "content": {media_type: {"schema": schema}}}}
