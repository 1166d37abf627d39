import ipaddress
import time
from typing import TYPE_CHECKING

from django.conf import settings
from django.core.cache import BaseCache, caches
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

if TYPE_CHECKING:
    from rest_framework.views import APIView

WINDOW_SECONDS = 60
MAX_BATCH_SIZE = 20
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


class ClientAddressThrottle(BaseThrottle):
    """Counts the requests of each client address in fixed windows.

    DRF's own throttles store every request's time, which is too slow for a limit of thousands.
    `get_ident` trusts only the X-Forwarded-For entries of TRUSTED_PROXY_COUNT proxies.
    """

    def allow_request(self, request: Request, view: "APIView") -> bool:
        limit: int = settings.THROTTLE_REQUESTS_PER_MINUTE
        window_index = int(time.time() // WINDOW_SECONDS)
        key = f"throttle:{_get_subscriber(self.get_ident(request) or '')}:{window_index}"
        # A Redis round trip costs as much as the rest of a stored response, so each process
        # reports its requests in batches, none larger than 1 % of the limit.
        batch_size = max(1, min(MAX_BATCH_SIZE, limit // 100))
        process_cache = caches["throttle"]
        is_batch_complete = _increment_count(process_cache, key, 1) % batch_size == 0
        if is_batch_complete and _increment_count(caches["default"], key, batch_size) > limit:
            process_cache.set(f"{key}:refused", True, WINDOW_SECONDS)
        return f"{key}:refused" not in process_cache

    def wait(self) -> float:
        return WINDOW_SECONDS - time.time() % WINDOW_SECONDS


def _increment_count(cache: BaseCache, key: str, delta: int) -> int:
    try:
        return cache.incr(key, delta)
    except ValueError:
        cache.add(key, delta, WINDOW_SECONDS)
        return delta


def _get_subscriber(address: str) -> str:
    """Return the IPv4 address, or the network within which an IPv6 client picks any address."""
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    network = ipaddress.IPv6Network((ipv6_address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(ipv6_address.ipv4_mapped or network)
