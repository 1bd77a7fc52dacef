from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

# One subscriber holds a whole prefix, and can change address within it at will.
IPV6_PREFIX_LENGTH = 64


async def get_client_address(request: Request) -> str:
    """The subject of rate limits. uvicorn reads X-Forwarded-For only from a peer in TRUSTED_PROXIES."""
    host = request.client.host if request.client else ""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


ClientAddress = Annotated[str, Depends(get_client_address)]
