"""HTTP behaviour common to every route: size limit, proxies, CORS and caching."""

from flask import Flask, Response, request
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from nowtleft.config import Config

STATIC_FILE_MAX_AGE_SECONDS = 3600

MAXIMUM_BODY_BYTES = 256 * 1024
"""A route that takes photos raises this for its own request."""


def add_response_headers(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    if request.method == "GET" and response.status_code == 200 and response.is_json:
        response.add_etag()
        response.make_conditional(request)
    return response


def init_http(app: Flask, config: Config) -> None:
    app.config["MAX_CONTENT_LENGTH"] = MAXIMUM_BODY_BYTES
    app.config["SEND_FILE_MAX_AGE_DEFAULT"] = STATIC_FILE_MAX_AGE_SECONDS
    app.after_request(add_response_headers)
    CORS(app, origins=config.cors_origins, expose_headers=["ETag"], max_age=3600)
    proxy_count = config.trusted_proxy_count
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
    )
