"""Sign-in through the production entry point and a real SMTP server."""

import re
import socket
from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
import requests

from tests.support.servers import run_concurrently, run_gunicorn, run_smtp_server

EMAIL = "s1@college.example"


def request_code(server, email=EMAIL):
    return requests.post(f"{server.url}/auth/request-code", json={"email": email}, timeout=30)


def read_code(message):
    return re.search(r"\d{6}", message.get_body("plain").get_content()).group()


@pytest.fixture
def unresponsive_smtp_listener():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        listener.settimeout(30)
        yield listener


@pytest.fixture
def server_with_unresponsive_smtp(environment, unresponsive_smtp_listener):
    mail_port = str(unresponsive_smtp_listener.getsockname()[1])
    with run_gunicorn(environment | {"MAIL_PORT": mail_port}) as server:
        yield server


def test_mail_has_the_code_in_its_text_and_html_parts(live_server, smtp_server):
    request_code(live_server)

    (message,) = smtp_server.messages
    assert read_code(message) in message.get_body("html").get_content()


def test_fifty_concurrent_requests_send_one_mail(live_server, smtp_server):
    responses = run_concurrently(lambda: request_code(live_server))

    assert Counter(response.status_code for response in responses) == {204: 1, 429: 49}
    assert len(smtp_server.messages) == 1


def test_fifty_concurrent_wrong_codes_evaluate_five_guesses(live_server, smtp_server):
    request_code(live_server)
    wrong_code = "000001" if read_code(smtp_server.messages[0]) == "000000" else "000000"
    body = {"email": EMAIL, "code": wrong_code}

    responses = run_concurrently(lambda: requests.post(f"{live_server.url}/auth/verify", json=body))

    assert Counter(response.json()["code"] for response in responses) == {
        "sign_in_code_incorrect": 5,
        "sign_in_code_attempts_exceeded": 45,
    }


def test_unresponsive_smtp_server_returns_503(server_with_unresponsive_smtp):
    response = request_code(server_with_unresponsive_smtp)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


def test_unresponsive_smtp_server_leaves_public_reads_working(
    server_with_unresponsive_smtp, unresponsive_smtp_listener
):
    server = server_with_unresponsive_smtp
    emails = [f"s{index}@college.example" for index in range(25)]
    with ThreadPoolExecutor(len(emails)) as executor:
        code_requests = [executor.submit(request_code, server, email) for email in emails]
        connections = [unresponsive_smtp_listener.accept()[0] for _ in emails]

        response = requests.get(f"{server.url}/announcements")

        finished_count = sum(code_request.done() for code_request in code_requests)
        for connection in connections:
            connection.close()
    assert (response.status_code, finished_count) == (200, 0)


def test_failed_send_starts_no_resend_delay(environment):
    with (
        run_smtp_server(data_size_limit=1) as rejecting_server,
        run_gunicorn(environment | {"MAIL_PORT": str(rejecting_server.port)}) as server,
    ):
        statuses = [request_code(server).status_code for _ in range(2)]

    assert statuses == [503, 503]


def test_debug_settings_do_not_log_the_code(environment, smtp_server, capfd):
    debug_settings = {"FLASK_DEBUG": "1", "MAIL_DEBUG": "1", "MAIL_SUPPRESS_SEND": "1"}
    mail_settings = {"MAIL_PORT": str(smtp_server.port)}
    with run_gunicorn(environment | debug_settings | mail_settings) as server:
        request_code(server)

    assert read_code(smtp_server.messages[0]) not in "".join(capfd.readouterr())
