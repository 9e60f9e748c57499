import pytest

from pollpost.csv_output import write_csv_file


async def test_failed_export_leaves_only_the_previous_file(tmp_path):
    path = tmp_path / "rows.csv"
    path.write_text("earlier export")

    async def generate_chunks():
        yield "first row"
        raise ConnectionError

    with pytest.raises(ConnectionError):
        await write_csv_file(generate_chunks(), path)

    assert [item.read_text() for item in tmp_path.iterdir()] == ["earlier export"]
