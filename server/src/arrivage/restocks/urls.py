from urllib.parse import urlsplit

from arrivage.restocks.models import UrlStatus


def is_on_verified_domain(url: str, store_url: str | None, *, store_url_verified: bool) -> bool:
    """`url` must be normalised by `HttpUrl`, so that urlsplit and a browser read the same host."""
    if store_url is None or not store_url_verified:
        return False
    domain = (urlsplit(store_url).hostname or "").removeprefix("www.")
    parts = urlsplit(url)
    return parts.scheme == "https" and f".{parts.hostname}".endswith(f".{domain}")


def get_visible_url(
    url: str | None, url_status: UrlStatus | None, store_url: str | None, *, store_url_verified: bool
) -> str | None:
    if url is None or url_status is UrlStatus.REJECTED:
        return None
    if url_status is UrlStatus.APPROVED:
        return url
    return url if is_on_verified_domain(url, store_url, store_url_verified=store_url_verified) else None
