"""Keeps query strings, which carry coordinates and searches, out of uvicorn's logs."""

import logging


def remove_query_strings(record: logging.LogRecord) -> bool:
    if isinstance(record.args, tuple):
        record.args = tuple(
            argument.partition("?")[0] if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


def install_log_filter() -> None:
    # uvicorn logs WebSocket handshakes to its error logger.
    for logger_name in ("uvicorn.access", "uvicorn.error"):
        logging.getLogger(logger_name).addFilter(remove_query_strings)
