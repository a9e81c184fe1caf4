import pytest


@pytest.mark.parametrize(
    ("path", "accepted_encoding", "expected"),
    [("/markets", "gzip", "gzip"), ("/markets", "identity", None), ("/me", "gzip", None)],
)
def test_a_large_response_is_compressed_for_a_client_that_accepts_it(
    client, scenario, path, accepted_encoding, expected
):
    headers = scenario.create_user().headers | {"Accept-Encoding": accepted_encoding}

    response = client.get(path, headers=headers)

    assert (response.status_code, response.headers.get("Content-Encoding")) == (200, expected)
