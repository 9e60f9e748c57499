import re

import pytest
import segno

from pollpost.errors import InvalidInputError
from pollpost.events.audience import Audience
from pollpost.packages.labels import LABELS_PER_PAGE, render_label_response
from pollpost.roster.models import ObserverStatus
from tests.factories import create_observer


@pytest.fixture
def get_sheet(client, coordinator_headers):
    async def get_sheet():
        path = "/staff/package-labels?everyone=true"
        return (await client.get(path, headers=coordinator_headers)).text

    return get_sheet


async def test_label_pairs_each_observer_with_their_own_qr_code(resources, run_cli, tmp_path):
    observers = [await create_observer(resources) for _ in range(2)]
    path = tmp_path / "labels.html"

    await run_cli("export-package-labels", "--everyone", "--output", path)

    labels = re.findall("<article>.*?</article>", path.read_text(encoding="utf-8"), re.DOTALL)
    for observer in observers:
        [label] = [label for label in labels if observer.observer_code in label]
        assert segno.make_qr(observer.package_code, error="m").svg_inline(omitsize=True) in label


async def test_labels_continue_on_a_second_page(resources, observer, get_sheet):
    for _ in range(LABELS_PER_PAGE):
        await create_observer(resources, station_id=observer.station_id)

    assert (await get_sheet()).count("<section>") == 2


async def test_too_many_labels_for_a_response_name_the_command(resources, observer, monkeypatch):
    monkeypatch.setattr("pollpost.packages.labels.MAX_RESPONSE_LABEL_COUNT", 0)

    with pytest.raises(InvalidInputError, match="pollpost export-package-labels"):
        await render_label_response(resources, Audience(everyone=True))


async def test_disabled_observer_gets_no_label(resources, get_sheet):
    observer = await create_observer(resources, status=ObserverStatus.DISABLED)

    assert observer.observer_code not in await get_sheet()


async def test_v6_html_in_a_name_stays_text(resources, get_sheet):
    await create_observer(resources, full_name="<b>Ana</b>")

    assert "&lt;b&gt;Ana&lt;/b&gt;" in await get_sheet()
