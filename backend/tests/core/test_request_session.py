from sqlalchemy import text

# psycopg prepares a statement at its sixth execution.
REQUEST_COUNT = 7


def test_get_requests_keep_their_prepared_statements(client, scenario, services):
    headers = scenario.create_user().headers
    services.engine.dispose()

    for _ in range(REQUEST_COUNT):
        client.get("/me", headers=headers)

    with services.engine.connect() as connection:
        assert connection.scalar(text("SELECT count(*) FROM pg_prepared_statements")) > 0
