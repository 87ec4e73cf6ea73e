import logging
import logging.config
import re
import time
from contextvars import ContextVar

request_id_var: ContextVar[str] = ContextVar("request_id", default="-")

PHONE_PATTERN = re.compile(r"\+[0-9]{4,12}([0-9]{3})")
TOKEN_PATTERN = re.compile(r"eyJ[\w-]+\.[\w-]+\.[\w-]+")


class RedactingFormatter(logging.Formatter):
    """Adds the request id, and masks the phone numbers and tokens that an exception may quote."""

    def __init__(self) -> None:
        super().__init__(
            "%(asctime)s.%(msecs)03dZ %(levelname)s [%(request_id)s] %(name)s: %(message)s",
            datefmt="%Y-%m-%dT%H:%M:%S",
        )
        self.converter = time.gmtime

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = request_id_var.get()
        text = TOKEN_PATTERN.sub("[token]", super().format(record))
        return PHONE_PATTERN.sub(r"+***\1", text)


def configure_logging(level: str) -> None:
    """Log to stderr. Libraries log only warnings, because their INFO lines contain full URLs."""
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"redacting": {"()": RedactingFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
            "root": {"handlers": ["stderr"], "level": "WARNING"},
            "loggers": {
                "app": {"level": level},
                "uvicorn": {"level": "WARNING", "propagate": True},
                "uvicorn.error": {"level": "WARNING"},
                "uvicorn.access": {"level": "WARNING", "propagate": False},
            },
        }
    )
