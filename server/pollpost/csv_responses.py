from collections.abc import AsyncIterable

from fastapi.responses import StreamingResponse


class CsvResponse(StreamingResponse):
    media_type = "text/csv"


def create_csv_response(chunks: AsyncIterable[str], file_name: str) -> CsvResponse:
    """`file_name` must be ASCII without quotes."""
    return CsvResponse(
        chunks, headers={"Content-Disposition": f'attachment; filename="{file_name}"'}
    )
