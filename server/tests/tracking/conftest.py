import pytest
import time_machine

from pollpost.clock import get_current_time


@pytest.fixture
def clock():
    with time_machine.travel(get_current_time(), tick=False) as clock:
        yield clock
