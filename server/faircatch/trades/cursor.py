"""The position of a trade in the history's sort order, and its opaque text form."""

import re
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)
# 17 digits of microseconds stay within the range of `datetime`.
CURSOR_PATTERN = re.compile(r"^([0-9]{1,17})_([0-9a-f]{32})$(?!\n)")


class Cursor(NamedTuple):
    created_at: datetime
    trade_id: UUID


def encode_cursor(cursor: Cursor) -> str:
    return f"{(cursor.created_at - EPOCH) // MICROSECOND}_{cursor.trade_id.hex}"


def decode_cursor(text: str) -> Cursor:
    """Decode `text`, which must match CURSOR_PATTERN."""
    microseconds, trade_id = text.split("_")
    return Cursor(EPOCH + int(microseconds) * MICROSECOND, UUID(trade_id))
