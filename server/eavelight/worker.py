"""The Celery entry point: `celery -A eavelight.worker worker`, and likewise `beat`."""

from celery import Celery

from eavelight.production import create_production_app

app: Celery = create_production_app("threading").extensions["celery"]
