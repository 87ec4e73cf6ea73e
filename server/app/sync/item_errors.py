from typing import ClassVar, Literal

from app.core.errors import ErrorCode


class ItemError(Exception):
    """Fails one push item. A handler raises it before its first change, since nothing is undone."""

    status: ClassVar[Literal["blocked", "rejected"]]

    def __init__(self, error_code: ErrorCode) -> None:
        super().__init__(error_code)
        self.error_code = error_code


class ItemRejectedError(ItemError):
    """The device shows the item as failed."""

    status = "rejected"


class ItemBlockedError(ItemError):
    """The item depends on one that has not arrived. The device keeps it queued."""

    status = "blocked"


def create_conflict_error(error_code: ErrorCode, *, awaits_replay: bool) -> ItemError:
    """`awaits_replay` means that another device's replay can still resolve the conflict."""
    return ItemBlockedError(error_code) if awaits_replay else ItemRejectedError(error_code)
