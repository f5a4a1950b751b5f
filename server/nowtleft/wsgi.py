"""Production entry point of the API and of the flask command."""

from nowtleft.app import create_app
from nowtleft.config import Config
from nowtleft.credential_sweep import start_credential_sweep
from nowtleft.production import create_services

config = Config()
app = create_app(config, create_services(config))
start_credential_sweep(app)
