"""Inserts reports, with one statement and one commit for the requests that arrive together."""

from typing import Any

from aiodataloader import DataLoader
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncEngine

from pollpost.reports.models import Report

ReportRow = dict[str, Any]

MAX_BATCH_SIZE = 50

_INSERT_REPORTS = (
    insert(Report)
    .on_conflict_do_nothing(index_elements=[Report.id])
    .returning(Report.id, Report.server_ack)
)


class ReportWriter:
    def __init__(self, autocommit_engine: AsyncEngine) -> None:
        self._engine = autocommit_engine
        self._batcher = DataLoader(self._insert_batch, cache=False, max_batch_size=MAX_BATCH_SIZE)

    async def insert_report(self, row: ReportRow) -> bool:
        """Return after the commit: True, or False if a report with this id exists."""
        try:
            return await self._batcher.load(row)
        except DBAPIError:
            # One invalid row fails its whole batch. Alone, a row can fail only by its own fault.
            [is_inserted] = await self._insert_batch([row])
            return is_inserted

    async def _insert_batch(self, rows: list[ReportRow]) -> list[bool]:
        async with self._engine.connect() as connection:
            result = await connection.execute(_INSERT_REPORTS, rows)
        # Overlapping retries share an id, and only one of their acknowledgements is stored.
        inserted_keys = {(row.id, row.server_ack) for row in result}
        return [(row["id"], row["server_ack"]) in inserted_keys for row in rows]
