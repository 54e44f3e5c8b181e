"""Logs exceptions without their messages, which can quote coordinates, emails and searches."""

import logging
import os
import traceback

from asyncpg import PostgresError

LOG_FORMAT = "%(levelname)s: %(name)s: %(message)s"


def list_causes(error: BaseException) -> list[BaseException]:
    """Returns the exception chain, from the original exception to `error`."""
    causes = [error]
    while (cause := causes[0].__cause__ or causes[0].__context__) and cause not in causes:
        causes.insert(0, cause)
    return causes


def describe_error(error: BaseException) -> str:
    name = type(error).__name__
    if isinstance(error, PostgresError):
        return f"{name} sqlstate={error.sqlstate} {error.constraint_name or ''}".rstrip()
    if isinstance(error, OSError) and error.errno:
        return f"{name} errno={error.errno} ({os.strerror(error.errno)})"
    return name


def describe_root_cause(error: BaseException) -> str:
    return describe_error(list_causes(error)[0])


def format_traceback(error: BaseException) -> str:
    lines = []
    for cause in list_causes(error):
        lines += [*traceback.format_tb(cause.__traceback__), f"{describe_error(cause)}\n"]
    if isinstance(error, BaseExceptionGroup):
        lines += map(format_traceback, error.exceptions)
    return "".join(lines)


def remove_exception_messages(record: logging.LogRecord) -> bool:
    if record.exc_info and (error := record.exc_info[1]):
        record.exc_text = format_traceback(error).rstrip()
        record.exc_info = None
    return True


def configure_error_log() -> None:
    handler = logging.StreamHandler()
    handler.addFilter(remove_exception_messages)
    logging.basicConfig(format=LOG_FORMAT, handlers=[handler])
    # uvicorn's loggers do not propagate to the root handler.
    logging.getLogger("uvicorn.error").addFilter(remove_exception_messages)
