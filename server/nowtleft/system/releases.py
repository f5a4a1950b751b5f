"""The newest version of the app in each store."""

from dataclasses import dataclass

from nowtleft.config import Config


@dataclass(frozen=True)
class Release:
    latest_version: str
    store_url: str


def get_configured_releases(config: Config) -> dict[str, Release]:
    return {
        "ios": Release(config.ios_latest_version, config.ios_store_url),
        "android": Release(config.android_latest_version, config.android_store_url),
    }
