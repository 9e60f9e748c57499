import pytest

from pollpost.events import hub, staff_feed


@pytest.fixture(autouse=True)
def shorten_intervals(monkeypatch):
    monkeypatch.setattr(hub, "HEARTBEAT_INTERVAL_SEC", 0.05)
    monkeypatch.setattr(hub, "REFRESH_INTERVAL_SEC", 0.05)
    monkeypatch.setattr(staff_feed, "SNAPSHOT_INTERVAL_SEC", 0.2)
