"""Types for the parts of flask-smorest that the server uses. The package ships none."""

from collections.abc import Callable
from typing import Any, TypeVar

import flask
from apispec import APISpec
from marshmallow import Schema
from webargs.flaskparser import FlaskParser

_View = TypeVar("_View", bound=Callable[..., Any])
_Schema = type[Schema] | Schema

class Blueprint(flask.Blueprint):
    ARGUMENTS_PARSER: FlaskParser
    def __init__(self, name: str, import_name: str, **kwargs: Any) -> None: ...
    def arguments(self, schema: _Schema, **kwargs: Any) -> Callable[[_View], _View]: ...
    def response(
        self, status_code: int, schema: _Schema | dict[str, Any] | None = None, **kwargs: Any
    ) -> Callable[[Callable[..., object]], Callable[..., flask.Response]]: ...
    def alt_response(self, status_code: int, **kwargs: Any) -> Callable[[_View], _View]: ...
    @staticmethod
    def doc(**kwargs: Any) -> Callable[[_View], _View]: ...

class Api:
    ERROR_SCHEMA: type[Schema]
    spec: APISpec
    def __init__(self, app: flask.Flask, *, spec_kwargs: dict[str, Any]) -> None: ...
    def register_blueprint(self, blueprint: Blueprint) -> None: ...
