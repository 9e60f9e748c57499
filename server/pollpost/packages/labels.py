"""The printable sheet of package labels. HTML, so that the browser has fonts for every script."""

from collections.abc import Iterator, Sequence

import segno
from jinja2 import Environment, PackageLoader
from markupsafe import Markup
from sqlalchemy import RowMapping, select
from sqlalchemy.ext.asyncio import AsyncSession

from pollpost.events.audience import Audience, build_observer_filter, validate_audience
from pollpost.roster.listing import CONTACT_COLUMNS, STATION_ORDER
from pollpost.roster.models import Observer, ObserverStatus, Station

LABELS_PER_PAGE = 14
TEMPLATE_PARTS_PER_CHUNK = 1000

_templates = Environment(loader=PackageLoader("pollpost.packages"), autoescape=True)


async def list_labels(session: AsyncSession, audience: Audience) -> Sequence[RowMapping]:
    await validate_audience(session, audience)
    result = await session.execute(
        select(*CONTACT_COLUMNS, Observer.package_code, Station.name.label("station_name"))
        .join_from(Observer, Station)
        .where(build_observer_filter(audience), Observer.status == ObserverStatus.ACTIVE)
        .order_by(*STATION_ORDER)
    )
    return result.mappings().all()


def render_label_sheet(labels: Sequence[RowMapping]) -> Iterator[str]:
    """Each QR code takes milliseconds of CPU time: iterate outside the API's event loop."""
    stream = _templates.get_template("labels.html").stream(
        labels=labels, labels_per_page=LABELS_PER_PAGE, render_qr_code=_render_qr_code
    )
    stream.enable_buffering(TEMPLATE_PARTS_PER_CHUNK)
    return stream


def _render_qr_code(package_code: str) -> Markup:
    # make_qr, because make would choose a Micro QR code, which phones do not scan.
    return Markup(segno.make_qr(package_code, error="m").svg_inline(omitsize=True))
