"""HTTP behaviour common to every route: security headers, proxies, CORS and caching."""

from flask import Flask, Response, request
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from nowtleft.config import Config

STATIC_FILE_MAX_AGE_SECONDS = 3600


def add_response_headers(response: Response) -> Response:
    response.headers.add("X-Content-Type-Options", "nosniff")
    if request.is_secure:
        response.headers.add("Strict-Transport-Security", "max-age=31536000")
    response.headers.setdefault("Cache-Control", "no-store")
    if request.method == "GET" and response.status_code == 200 and response.is_json:
        response.add_etag()
        response.make_conditional(request)
    return response


def init_http(app: Flask, config: Config) -> None:
    app.config["SEND_FILE_MAX_AGE_DEFAULT"] = STATIC_FILE_MAX_AGE_SECONDS
    app.after_request(add_response_headers)
    if config.cors_origins:
        exposed_headers = ["ETag", "Retry-After", "X-Request-ID"]
        CORS(app, origins=config.cors_origins, expose_headers=exposed_headers, max_age=3600)
    proxy_count = config.trusted_proxy_count
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
    )
