"""The production entry point for gunicorn, Celery and the `flask` command."""

from faircatch.app import create_app
from faircatch.config import Config
from faircatch.garbage_collection import configure_garbage_collection
from faircatch.log_format import configure_logging
from faircatch.services import create_services

configure_logging()
config = Config()
app = create_app(config, create_services(config))
celery_app = app.extensions["celery"]
configure_garbage_collection()
