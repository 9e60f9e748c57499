import io

import pytest

from pollpost.imports.errors import InvalidImportError
from pollpost.imports.observers import import_observers
from pollpost.imports.schemas import ImportOptions
from pollpost.imports.tables import SourceFile

OBSERVER_HEADER = "full_name,phone,station_number,municipality"
ANA = "Ana,+48601000001,001,Northfield"
ANA_NAMESAKE = "Ana,+48601999999,002,Northfield"
BEN = "Ben,+48601000002,001,Northfield"
CLEO = "Cleo,+48601000003,001,Northfield"


def build_csv(*lines, encoding="utf-8"):
    return SourceFile("roster.csv", "\n".join(lines).encode(encoding))


def build_xlsx(workbook):
    content = io.BytesIO()
    workbook.save(content)
    return SourceFile("roster.xlsx", content.getvalue())


async def import_observer_rows(resources, *rows, extra_columns="", **options):
    header = ",".join(filter(None, [OBSERVER_HEADER, extra_columns]))
    return await import_observers(resources, build_csv(header, *rows), ImportOptions(**options))


async def get_import_error(pending_import):
    with pytest.raises(InvalidImportError) as error:
        await pending_import
    return error.value.detail
