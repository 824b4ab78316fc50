import pytest

from tests.providers.scripted_server import serve_scripted_responses


@pytest.fixture
def server(app, config):
    """A scripted server that stands in for all three providers."""
    with serve_scripted_responses(config) as scripted_server:
        yield scripted_server
