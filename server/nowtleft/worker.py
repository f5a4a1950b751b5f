"""Production entry point of the Celery worker and scheduler."""

from nowtleft.app import create_app
from nowtleft.config import Config
from nowtleft.production import create_services

config = Config()
celery = create_app(config, create_services(config)).extensions["celery"]
