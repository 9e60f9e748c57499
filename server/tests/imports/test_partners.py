import pytest

from tests.imports.files import ANA, BEN, CLEO, get_import_error, import_observer_rows

pytestmark = pytest.mark.usefixtures("stations")

COLUMNS = "observer_code,partner_code"


@pytest.fixture
def load_partners(load_observers):
    async def load_partners():
        observers = await load_observers()
        names = {observer.id: name for name, observer in observers.items()}
        return {name: names.get(item.partner_observer_id) for name, item in observers.items()}

    return load_partners


async def test_two_observers_at_a_station_become_partners(resources, load_partners):
    await import_observer_rows(resources, ANA, BEN)

    assert await load_partners() == {"Ana": "Ben", "Ben": "Ana"}


async def test_observers_from_separate_files_become_partners(resources, load_partners):
    await import_observer_rows(resources, ANA)
    await import_observer_rows(resources, BEN)

    assert await load_partners() == {"Ana": "Ben", "Ben": "Ana"}


async def test_three_observers_at_a_station_are_not_paired(resources, load_partners):
    await import_observer_rows(resources, ANA, BEN, CLEO)

    assert await load_partners() == {"Ana": None, "Ben": None, "Cleo": None}


async def test_third_observer_does_not_separate_a_pair(resources, load_partners):
    await import_observer_rows(resources, ANA, BEN)
    await import_observer_rows(resources, CLEO)

    assert await load_partners() == {"Ana": "Ben", "Ben": "Ana", "Cleo": None}


async def test_partner_code_replaces_an_automatic_pair(resources, load_partners):
    await import_observer_rows(resources, ANA, BEN)

    await import_observer_rows(
        resources, f"{ANA},,CCCCCCCC", f"{CLEO},CCCCCCCC,", extra_columns=COLUMNS
    )

    assert await load_partners() == {"Ana": "Cleo", "Ben": None, "Cleo": "Ana"}


async def test_partner_code_none_outlasts_later_imports(resources, load_partners):
    await import_observer_rows(resources, f"{ANA},,none", BEN, extra_columns=COLUMNS)

    await import_observer_rows(resources, ANA, BEN)

    assert await load_partners() == {"Ana": None, "Ben": None}


async def test_moving_an_observer_ends_the_partnership(resources, load_partners):
    await import_observer_rows(resources, ANA, BEN)

    await import_observer_rows(resources, "Ana,+48601000001,002,Northfield")

    assert await load_partners() == {"Ana": None, "Ben": None}


async def test_outdated_partner_code_of_a_moved_observer_is_refused(resources):
    ben = f"{BEN},BBBBBBBB,AAAAAAAA"
    await import_observer_rows(resources, f"{ANA},AAAAAAAA,BBBBBBBB", ben, extra_columns=COLUMNS)
    moved_ana = "Ana,+48601000001,002,Northfield,AAAAAAAA,BBBBBBBB"

    error = await get_import_error(
        import_observer_rows(resources, moved_ana, ben, extra_columns=COLUMNS)
    )

    assert error.count("moves the partners to different stations") == 2


async def test_partners_who_move_together_stay_partners(resources, load_partners):
    rows = [f"{ANA},AAAAAAAA,BBBBBBBB", f"{BEN},BBBBBBBB,AAAAAAAA"]
    await import_observer_rows(resources, *rows, extra_columns=COLUMNS)
    moved_rows = [row.replace(",001,", ",002,") for row in rows]

    await import_observer_rows(resources, *moved_rows, extra_columns=COLUMNS)

    assert await load_partners() == {"Ana": "Ben", "Ben": "Ana"}


@pytest.mark.parametrize(
    ("partner_code", "expected"), [("ZZZZZZZZ", "no observer has"), ("AAAAAAAA", "own code")]
)
async def test_invalid_partner_code_is_refused(resources, partner_code, expected):
    row = f"{ANA},AAAAAAAA,{partner_code}"

    assert expected in await get_import_error(
        import_observer_rows(resources, row, extra_columns=COLUMNS)
    )
