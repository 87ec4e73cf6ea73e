from ipaddress import IPv6Address, IPv6Network

from fastapi.requests import HTTPConnection

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address(connection: HTTPConnection) -> str:
    """Return the address that rate limits count. One IPv6 subscriber controls a whole /64."""
    host = connection.client.host if connection.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
