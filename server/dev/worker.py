"""The Celery entry point of development. `python -m dev` passes its settings in the environment."""

from dev.application import configure_quiet_logging, create_dev_app
from faircatch.config import Config

configure_quiet_logging()
celery_app = create_dev_app(Config()).extensions["celery"]
