"""Development entry point of the API and of the flask command."""

from dev.app import create_development_app
from nowtleft.credential_sweep import start_credential_sweep

app = create_development_app()
start_credential_sweep(app)
