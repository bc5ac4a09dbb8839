import logging
import traceback
from typing import Any


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack without its message.

    Database and HTTP client errors quote their input: phone numbers, codes and record data.
    """

    def format(self, record: logging.LogRecord) -> str:
        # Another handler's formatter may have cached the full text.
        record.exc_text = None
        return super().format(record)

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        exception_type, _, exception_traceback = exc_info
        if exception_type is None:
            return ""
        stack = "".join(traceback.format_tb(exception_traceback))
        return f"{stack}{exception_type.__module__}.{exception_type.__qualname__}"
