"""The reasons for which a purchase grants no plan."""

from faircatch.errors import ApiError


class InvalidPurchaseError(ApiError):
    status_code = 422
    code = "purchase_invalid"


class PurchaseExpiredError(ApiError):
    status_code = 422
    code = "purchase_expired"


class PurchasePendingError(ApiError):
    status_code = 409
    code = "purchase_pending"


class PurchaseOfOtherAccountError(ApiError):
    status_code = 409
    code = "purchase_other_account"


class StoreUnavailableError(ApiError):
    status_code = 502
    code = "store_unavailable"
