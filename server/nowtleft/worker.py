"""Production entry point of the Celery worker and scheduler."""

from nowtleft.production import create_production_app

celery = create_production_app().extensions["celery"]
