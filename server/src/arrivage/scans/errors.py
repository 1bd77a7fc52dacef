from arrivage.core.errors import (
    ApiError,
    InvalidRequestError,
    PayloadTooLargeError,
    RateLimitedError,
    UnavailableError,
)


class UnsupportedPhotoError(ApiError):
    status_code = 415
    code = "unsupported_photo"


class CorruptPhotoError(InvalidRequestError):
    code = "corrupt_photo"


class PhotoTooLargeError(PayloadTooLargeError):
    code = "photo_too_large"


class ScanRateLimitedError(RateLimitedError):
    code = "scan_rate_limited"


class ScanIndexMissingError(UnavailableError):
    code = "scan_index_missing"


class ScanQueueFullError(UnavailableError):
    code = "scan_queue_full"


class ScanTimeoutError(UnavailableError):
    code = "scan_timeout"
