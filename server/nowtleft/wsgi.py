"""Production entry point of the API and of the flask command."""

from nowtleft.credential_sweep import start_credential_sweep
from nowtleft.production import create_production_app

app = create_production_app()
start_credential_sweep(app)
