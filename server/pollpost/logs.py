import logging


class QueryStringFilter(logging.Filter):
    """Removes query strings from Uvicorn's request lines: a reset link has its token there."""

    def filter(self, record: logging.LogRecord) -> bool:
        if isinstance(record.args, tuple):
            record.args = tuple(
                argument.partition("?")[0] if isinstance(argument, str) else argument
                for argument in record.args
            )
        return True


_query_string_filter = QueryStringFilter()


def configure_logging() -> None:
    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    logging.getLogger("pollpost").setLevel(logging.INFO)
    # Uvicorn logs WebSocket handshakes to its error logger.
    for name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(name).addFilter(_query_string_filter)
