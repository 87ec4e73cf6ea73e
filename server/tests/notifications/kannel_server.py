"""Runs the real Kannel, with its fake SMS centre, on loopback ports."""

import os
import re
import subprocess
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import unquote_to_bytes

import pytest

from tests.support import LOOPBACK_HOST, find_free_ports, wait_until

BEARERBOX_PATH = Path("/usr/sbin/bearerbox")
SMSBOX_PATH = Path("/usr/sbin/smsbox")
FAKESMSC_PATH = Path("/usr/lib/kannel/test/fakesmsc")
USERNAME = "elakka"
PASSWORD = "sendsms-password"
# No SMS centre takes this prefix, so Kannel rejects the message after accepting it.
UNROUTABLE_PREFIX = "+9199"

CONFIGURATION = """
group = core
admin-port = {admin_port}
admin-interface = {host}
admin-password = admin-password
smsbox-port = {smsbox_port}
smsbox-interface = {host}
dlr-storage = internal

group = smsc
smsc = fake
smsc-id = fake
port = {smsc_port}
our-host = {host}
connect-allow-ip = {host}
denied-prefix = "{unroutable_prefix}"

group = smsbox
bearerbox-host = {host}
sendsms-port = {sendsms_port}
sendsms-interface = {host}
global-sender = ELAKKA

group = sendsms-user
username = {username}
password = {password}
max-messages = 10
concatenation = true
"""


@dataclass(frozen=True)
class KannelServer:
    base_url: str
    smsc_log_path: Path

    def get_received_text(self, phone):
        """Return the joined segments that the SMS centre has received for `phone`."""
        pattern = rf"<ELAKKA {re.escape(phone)} (?:udh (\S+) )?(text|data|ucs-2) (.*)>"
        segments = re.findall(pattern, self.smsc_log_path.read_text())
        return "".join(
            content
            if coding == "text"
            else unquote_to_bytes(content.replace("+", " ")).decode("utf-16-be")
            for _header, coding, content in sorted(segments)
        )


def require_kannel():
    if all(path.exists() for path in (BEARERBOX_PATH, SMSBOX_PATH, FAKESMSC_PATH)):
        return
    reason = "Debian's packages kannel and kannel-extras are not installed"
    if os.environ.get("CI") == "true":
        pytest.fail(reason)
    pytest.skip(reason)


@contextmanager
def run_process(arguments, log_path, ready_text):
    with log_path.open("w") as log_file:
        process = subprocess.Popen(arguments, stdout=log_file, stderr=subprocess.STDOUT)
    try:
        wait_until(lambda: ready_text in log_path.read_text() or process.poll() is not None)
        assert process.poll() is None, log_path.read_text()
        yield
    finally:
        process.kill()
        process.wait()


@contextmanager
def run_kannel(directory):
    require_kannel()
    admin_port, smsbox_port, smsc_port, sendsms_port = find_free_ports(4)
    configuration_path = directory / "kannel.conf"
    configuration_path.write_text(
        CONFIGURATION.format(
            host=LOOPBACK_HOST,
            admin_port=admin_port,
            smsbox_port=smsbox_port,
            smsc_port=smsc_port,
            sendsms_port=sendsms_port,
            username=USERNAME,
            password=PASSWORD,
            unroutable_prefix=UNROUTABLE_PREFIX,
        )
    )
    smsc_options = ["-H", LOOPBACK_HOST, "-r", str(smsc_port), "-m", "0", "1 2 text nop"]
    with ExitStack() as stack:
        for program_path, options, ready_text in [
            (BEARERBOX_PATH, [configuration_path], "Start-up done"),
            (SMSBOX_PATH, [configuration_path], "Connected to bearerbox"),
            (FAKESMSC_PATH, smsc_options, "fakesmsc starting"),
        ]:
            log_path = directory / f"{program_path.name}.log"
            stack.enter_context(run_process([program_path, *options], log_path, ready_text))
        yield KannelServer(f"http://{LOOPBACK_HOST}:{sendsms_port}", directory / "fakesmsc.log")
