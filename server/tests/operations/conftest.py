"""Runs the production entry point under gunicorn, for behaviour that the test client bypasses."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

import pytest
import requests

SERVER_DIRECTORY = Path(__file__).parents[2]
STARTUP_TIMEOUT_SECONDS = 180


class ApiProcess:
    def __init__(self, environment, log_path):
        self.log_path = log_path
        with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
            self.port = listener.getsockname()[1]
            self.url = f"http://127.0.0.1:{self.port}"
            arguments = f"-c python:nowtleft.gunicorn_config -b fd://{listener.fileno()}".split()
            self.process = subprocess.Popen(
                [sys.executable, "-m", "gunicorn", *arguments, "nowtleft.wsgi:app"],
                cwd=SERVER_DIRECTORY,
                env=os.environ | environment,
                pass_fds=[listener.fileno()],
                stderr=log_file,
            )

    def read_log(self):
        return [json.loads(line) for line in self.log_path.read_text().splitlines()]


@pytest.fixture(scope="session")
def production_environment(app, config):
    """The required settings, with the test session's database."""
    return {
        "SECRET_KEY": config.secret_key.get_secret_value(),
        "PUBLIC_URL": "https://api.nowtleft.example",
        "CHECKOUT_URL": "https://nowtleft.example/checkout",
        "DATABASE_URL": config.database_url,
        "REDIS_URL": config.redis_url,
        "REDIS_NAMESPACE": config.redis_namespace,
        "SMTP_HOST": "127.0.0.1",
        "MAIL_SENDER": config.mail_sender,
        "PAYOUT_PROVIDER_URL": "http://127.0.0.1/payouts",
        "PAYOUT_PROVIDER_SECRET": config.payout_provider_secret.get_secret_value(),
        "IOS_STORE_URL": config.ios_store_url,
    }


@pytest.fixture(scope="session")
def run_api(production_environment, tmp_path_factory):
    @contextmanager
    def run(is_awaited=True, **overrides):
        log_path = tmp_path_factory.mktemp("api") / "api.log"
        api = ApiProcess(production_environment | overrides, log_path)
        try:
            if is_awaited:
                requests.get(
                    f"{api.url}/health", timeout=STARTUP_TIMEOUT_SECONDS
                ).raise_for_status()
            yield api
        finally:
            api.process.terminate()
            api.process.wait()

    return run


@pytest.fixture(scope="module")
def api(run_api):
    with run_api() as api:
        yield api
