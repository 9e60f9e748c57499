from datetime import UTC, datetime


def get_current_time() -> datetime:
    """The only time source of business logic; SQL `now()` would ignore a test's clock."""
    return datetime.now(UTC)
