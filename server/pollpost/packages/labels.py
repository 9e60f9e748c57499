"""The printable sheet of package labels. HTML, so that the browser has fonts for every script."""

from collections.abc import Iterator, Sequence

import segno
from jinja2 import Environment, PackageLoader
from sqlalchemy import RowMapping, select

from pollpost.errors import InvalidInputError
from pollpost.events.audience import Audience, build_observer_filter, validate_audience
from pollpost.resources import Resources
from pollpost.roster.listing import CONTACT_COLUMNS, STATION_ORDER
from pollpost.roster.models import Observer, ObserverStatus, Station

LABELS_PER_PAGE = 14
# A response is held in memory, and each label takes milliseconds of CPU time.
MAX_RESPONSE_LABEL_COUNT = 5000

_templates = Environment(loader=PackageLoader("pollpost.packages"), autoescape=True)


async def list_labels(resources: Resources, audience: Audience) -> Sequence[RowMapping]:
    async with resources.create_session() as session:
        await validate_audience(session, audience)
        result = await session.execute(
            select(*CONTACT_COLUMNS, Observer.package_code, Station.name.label("station_name"))
            .join_from(Observer, Station)
            .where(build_observer_filter(audience), Observer.status == ObserverStatus.ACTIVE)
            .order_by(*STATION_ORDER)
        )
    return result.mappings().all()


def render_label_sheet(labels: Sequence[RowMapping]) -> Iterator[str]:
    return _templates.get_template("labels.html").generate(
        labels=labels, labels_per_page=LABELS_PER_PAGE, render_qr_code=_render_qr_code
    )


async def render_label_response(resources: Resources, audience: Audience) -> str:
    """The whole sheet, for the staff API."""
    labels = await list_labels(resources, audience)
    if len(labels) > MAX_RESPONSE_LABEL_COUNT:
        raise InvalidInputError(
            f"The audience has {len(labels):,} labels, which exceeds {MAX_RESPONSE_LABEL_COUNT:,}. "
            "Request one municipality at a time, or run `pollpost export-package-labels`."
        )
    return "".join(render_label_sheet(labels))


def _render_qr_code(package_code: str) -> str:
    # make_qr, because make would choose a Micro QR code, which phones do not scan.
    return segno.make_qr(package_code, error="m").svg_inline(omitsize=True)
