from pathlib import Path

import httpx2
from tenacity import retry, retry_if_exception, stop_after_attempt, wait_exponential

from arrivage.core.errors import DataSourceError

MAX_ATTEMPTS = 4


class DownloadNotFoundError(DataSourceError):
    pass


def is_transient_error(error: BaseException) -> bool:
    if isinstance(error, httpx2.HTTPStatusError):
        return error.response.is_server_error or error.response.status_code == httpx2.codes.TOO_MANY_REQUESTS
    return isinstance(error, httpx2.TransportError)


@retry(
    retry=retry_if_exception(is_transient_error),
    stop=stop_after_attempt(MAX_ATTEMPTS),
    wait=wait_exponential(multiplier=0.25),
    reraise=True,
)
async def _send_with_retries(client: httpx2.AsyncClient, request: httpx2.Request) -> bytes:
    response = await client.send(request)
    return response.raise_for_status().content


async def download_bytes(
    client: httpx2.AsyncClient, url: str, *, form: dict[str, str] | None = None, timeout_seconds: float = 60
) -> bytes:
    """GET `url`, or POST `form` to it, retrying network errors, 429 and 5xx."""
    request = client.build_request("POST" if form else "GET", url, data=form, timeout=timeout_seconds)
    try:
        return await _send_with_retries(client, request)
    except httpx2.HTTPStatusError as error:
        status_code = error.response.status_code
        error_class = DownloadNotFoundError if status_code == httpx2.codes.NOT_FOUND else DataSourceError
        raise error_class(f"{url} answered with status {status_code}") from error
    except httpx2.HTTPError as error:
        raise DataSourceError(f"Cannot download {url}: {error!r}") from error


def read_source_file(path: Path) -> bytes:
    try:
        return path.read_bytes()
    except OSError as error:
        raise DataSourceError(f"Cannot read {path}: {error.strerror}") from error
