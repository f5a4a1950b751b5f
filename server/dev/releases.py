"""An override of the app's latest version, for trying the update notice."""

from dataclasses import replace
from typing import cast

from dev.store import get_redis, get_redis_key
from nowtleft.config import get_config
from nowtleft.system.releases import Release, get_configured_releases

LATEST_VERSION_KEY = "latest-version"


def get_overridden_releases() -> dict[str, Release]:
    latest_version = cast(str | None, get_redis().get(get_redis_key(LATEST_VERSION_KEY)))
    return {
        platform: replace(release, latest_version=latest_version or release.latest_version)
        for platform, release in get_configured_releases(get_config()).items()
    }


def set_latest_version(latest_version: str | None) -> None:
    """Override the version of both platforms, or restore the settings when it is None."""
    get_redis().set(get_redis_key(LATEST_VERSION_KEY), latest_version or "")
