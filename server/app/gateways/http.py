import httpx

from app.gateways.protocols import GatewayError

REQUEST_TIMEOUT = httpx.Timeout(10, connect=5)


def create_client(base_url: str, headers: dict[str, str]) -> httpx.Client:
    # With `trust_env`, a proxy named in the environment would receive the gateway's credentials.
    return httpx.Client(
        base_url=base_url, headers=headers, timeout=REQUEST_TIMEOUT, trust_env=False
    )


def send_request(client: httpx.Client, request: httpx.Request) -> httpx.Response:
    """Return the response of any status, or raise a retryable `GatewayError` if none arrives."""
    try:
        return client.send(request)
    except httpx.RequestError as error:
        # The text of an httpx error can quote a header, and headers hold the credentials.
        raise GatewayError(f"no response from {request.url.host}: {type(error).__name__}") from None
