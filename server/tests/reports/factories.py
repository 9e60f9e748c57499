"""Forms, reports and photos for tests, in the API's JSON spelling."""

from datetime import timedelta
from uuid import uuid4

from pollpost.clock import get_current_time
from pollpost.reports.forms import publish_forms
from pollpost.reports.staff_schemas import FormPublication

JPEG_BYTES = b"\xff\xd8\xff\xe0\x00\x10JFIF\x00" + bytes(2000) + b"\xff\xd9"

VOTERS_FIELD = {"id": "voters", "label": "Voters", "kind": "number", "required": True, "min": 0}
NOTES_FIELD = {"id": "notes", "label": "Notes", "kind": "text"}
RECORD_FIELD = {"id": "record", "label": "Official record", "kind": "photo"}


def build_form(**properties):
    """A form that is open today, unless `properties` say otherwise."""
    midnight = get_current_time().replace(hour=0, minute=0, second=0, microsecond=0)
    return {
        "formKey": "turnout",
        "title": "Turnout",
        "opensAt": (midnight - timedelta(days=1)).isoformat(),
        "closesAt": (midnight + timedelta(days=2)).isoformat(),
        "fields": [VOTERS_FIELD, NOTES_FIELD, RECORD_FIELD],
    } | properties


async def publish_form(resources, **properties):
    publication = FormPublication.model_validate(build_form(**properties))
    [form] = await publish_forms(resources, [publication])
    return form


def build_report(form, observer, **properties):
    now = get_current_time().isoformat()
    return {
        "id": str(uuid4()),
        "formId": str(form.id),
        "formVersion": form.version,
        "stationId": str(observer.station_id),
        "values": {"voters": 412},
        "startedAt": now,
        "submittedAt": now,
    } | properties


def build_photo_request(report_id, photo_id, content=JPEG_BYTES, field_id="record"):
    """Keyword arguments for httpx's `post`."""
    return {
        "url": f"/reports/{report_id}/photos",
        "data": {"id": photo_id, "fieldId": field_id, "takenAt": get_current_time().isoformat()},
        "files": {"file": ("photo.jpg", content, "image/jpeg")},
    }
