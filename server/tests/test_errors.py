def test_health_answers_when_the_database_answers(anonymous_client):
    assert anonymous_client.get("/health").json == {"status": "ok"}


def test_unknown_route_has_the_common_error_shape(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.status_code == 404
    assert response.json.keys() == {"code", "message"}


def test_response_carries_a_request_id(anonymous_client):
    assert len(anonymous_client.get("/health").headers["X-Request-ID"]) == 32
