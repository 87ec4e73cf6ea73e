"""SMS through the `sendsms` HTTP interface of Kannel's smsbox."""

import string

import httpx

from app.gateways.http import create_client, send_request
from app.gateways.protocols import GatewayError, SmsMessage

REPORT_DELIVERED = 1
REPORT_UNDELIVERED = 2
REPORT_REJECTED = 16
REPORT_MASK = REPORT_DELIVERED | REPORT_UNDELIVERED | REPORT_REJECTED
# Kannel replaces this in a delivery report URL with one of the values above.
REPORT_PLACEHOLDER = "%d"

GSM_7_CODING = "0"
UCS_2_CODING = "2"
# The default alphabet of GSM 03.38 and its extension table.
GSM_7_CHARACTERS = frozenset(
    string.ascii_letters
    + string.digits
    + " \n\r!\"#$%&'()*+,-./:;<=>?@_£¥¤§¡¿èéùìòÇØøÅåÆæßÉÄÖÑÜäöñüàΔΦΓΛΩΠΨΣΘΞ"
    + "^{}\\[~]|€"
)


class KannelGateway:
    def __init__(self, *, base_url: str, username: str, password: str) -> None:
        self._client = create_client(
            base_url, {"X-Kannel-Username": username, "X-Kannel-Password": password}
        )

    def send_sms(self, message: SmsMessage) -> None:
        is_gsm_7 = GSM_7_CHARACTERS.issuperset(message.text)
        headers = {
            "Content-Type": "text/plain; charset=UTF-8",
            "X-Kannel-To": message.phone,
            "X-Kannel-Coding": GSM_7_CODING if is_gsm_7 else UCS_2_CODING,
            "X-Kannel-Validity": str(message.validity_minutes),
        }
        if message.delivery_report_url is not None:
            headers["X-Kannel-DLR-Mask"] = str(REPORT_MASK)
            headers["X-Kannel-DLR-Url"] = message.delivery_report_url

        # Not GET: httpx logs URLs, which would then hold the password and sign-in codes.
        request = self._client.build_request(
            "POST", "/cgi-bin/sendsms", headers=headers, content=message.text
        )
        response = send_request(self._client, request)
        if response.status_code != httpx.codes.ACCEPTED:
            raise GatewayError(f"Kannel answered HTTP {response.status_code}")
