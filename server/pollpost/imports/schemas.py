from pydantic import Field

from pollpost.imports.cells import DateOrder
from pollpost.roster.phones import PhoneRegion
from pollpost.roster.staff_schemas import Credentials
from pollpost.schemas import ApiModel, StaffInputModel


class ImportOptions(StaffInputModel):
    dry_run: bool = False
    column_map: list[str] = Field(default_factory=list)
    """Entries such as `number=precinct_id`: the import's column, then the file's header."""
    encoding: str | None = None
    """Needed for a CSV file that is not UTF-8, such as `cp1250`."""
    sheet: str | None = None
    """Needed where several sheets of a workbook have the columns."""
    date_order: DateOrder | None = None
    """Needed for dates such as 03/04/2027."""
    phone_region: PhoneRegion | None = None
    """The country of numbers without a country code. Defaults to that of TEAM_PHONE."""
    allow_namesakes: bool = False
    """Create an account for a row that shares only its name with a stored observer."""


class ImportSource(ApiModel):
    """How the file was read."""

    encoding: str | None
    sample_words: list[str]
    """A word for each letter outside ASCII, by which a person can check the encoding."""
    sheet_name: str | None
    ignored_columns: list[str]


class ImportSummary(ApiModel):
    source: ImportSource
    row_count: int


class RecordImportSummary(ImportSummary):
    created_count: int
    updated_count: int


class ObserverImportSummary(RecordImportSummary):
    credentials: list[Credentials]
    """Of the new accounts, and empty in a dry run. The passwords cannot be read again."""
