import pytest


@pytest.mark.parametrize("path", ["/sync/pull", "/members", "/push/messages", "/unknown"])
def test_response_must_not_be_stored(owner, path):
    assert owner.get(path).headers["Cache-Control"] == "no-store"
