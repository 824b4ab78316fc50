"""The production entry point for gunicorn, Celery and the `flask` command."""

import gc

from faircatch.app import create_app
from faircatch.config import Config
from faircatch.log_format import configure_logging
from faircatch.services import create_services

configure_logging()
config = Config()
app = create_app(config, create_services(config))
celery_app = app.extensions["celery"]

# Excludes the loaded modules from garbage collection, whose full pass would pause a request.
gc.freeze()
