import pytest

from tests.training.support import build_lesson, get_lessons, publish_course


@pytest.fixture
async def lesson(resources, client, observer_headers):
    await publish_course(resources, build_lesson(durationSec=100))
    return (await get_lessons(client, observer_headers))[0]
