import pytest
from pydantic import ValidationError

from dev.config import DevelopmentConfig


def test_version_comes_from_the_settings_of_each_platform(client, config, monkeypatch):
    monkeypatch.setattr(config, "android_latest_version", "1.10.0")

    body = client.get("/version").json

    assert (body["android"]["latestVersion"], body["ios"]["latestVersion"]) == ("1.10.0", "1.0.0")
    assert body["android"]["storeUrl"].endswith("id=uk.nowtleft.vendor")


def test_version_that_the_app_cannot_compare_is_refused_at_startup():
    with pytest.raises(ValidationError, match="ios_latest_version"):
        DevelopmentConfig(ios_latest_version="v2-beta")
