"""The fake providers' Flask application. One base URL serves every provider."""

from flask import Blueprint, Flask

from dev.fake_providers import fleaflicker_leagues, sleeper_leagues, value_feeds, yahoo_leagues
from dev.fake_providers.recordings import get_recordings_directory, replay_recordings

BLUEPRINTS: list[Blueprint] = [
    value_feeds.blueprint,
    sleeper_leagues.blueprint,
    fleaflicker_leagues.blueprint,
    yahoo_leagues.blueprint,
]


def create_fake_providers_app() -> Flask:
    app = Flask("fake_providers", static_folder=None)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)
    return app


def create_replaying_providers_app() -> Flask:
    """Like `create_fake_providers_app`, but PROVIDER_RECORDINGS_DIRECTORY overrides the samples."""
    app = create_fake_providers_app()
    if recordings_directory := get_recordings_directory():
        replay_recordings(app, recordings_directory)
    return app
