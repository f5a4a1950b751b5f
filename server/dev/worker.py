"""Development entry point of the Celery worker and scheduler."""

from dev.app import create_development_app

celery = create_development_app().extensions["celery"]
