"""Expected failures of the trade routes."""

from faircatch.errors import ApiError


class TradeConflictError(ApiError):
    status_code = 409
    code = "trade_conflict"
