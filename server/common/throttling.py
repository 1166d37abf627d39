import ipaddress
import time
from typing import TYPE_CHECKING

from django.conf import settings
from django.core.cache import cache
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView

WINDOW_SECONDS = 60
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class ClientAddressThrottle(BaseThrottle):
    """Counts the requests of each client address in fixed windows.

    DRF's own throttles store every request's time, which is too slow for a limit of thousands.
    `get_ident` trusts only the X-Forwarded-For entries of TRUSTED_PROXY_COUNT proxies.
    """

    def allow_request(self, request: Request, view: "APIView") -> bool:
        window_index = int(time.time() // WINDOW_SECONDS)
        key = f"throttle:{_get_subscriber(self.get_ident(request) or '')}:{window_index}"
        try:
            request_count = cache.incr(key)
        except ValueError:
            cache.add(key, 1, timeout=WINDOW_SECONDS)
            request_count = 1
        return request_count <= settings.THROTTLE_REQUESTS_PER_MINUTE

    def wait(self) -> float:
        return WINDOW_SECONDS - time.time() % WINDOW_SECONDS


def _get_subscriber(address: str) -> str:
    """Return the IPv4 address, or the network within which an IPv6 client picks any address."""
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    network = ipaddress.IPv6Network((ipv6_address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(ipv6_address.ipv4_mapped or network)
