"""Conditional GET, which keeps a sync with nothing changed small."""

import hashlib
from typing import Any

from fastapi import Request, Response
from pydantic import BaseModel

NOT_MODIFIED_RESPONSE: dict[int | str, dict[str, Any]] = {
    304: {"description": "The content matches the If-None-Match header"}
}


def create_etag_response(request: Request, content: BaseModel) -> Response:
    """`content` as JSON with an ETag, or 304. Its lists must have a deterministic order."""
    body = content.model_dump_json().encode()
    digest = hashlib.sha256(body).hexdigest()[:32]
    headers = {"ETag": f'"{digest}"'}
    # A substring test, because a compressing proxy adds `W/` or a suffix to the tag.
    if digest in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    return Response(body, headers=headers, media_type="application/json")
