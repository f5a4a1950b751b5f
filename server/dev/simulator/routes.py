"""The simulator's pages, which stand in for the platform's other apps."""

from pathlib import Path

from flask import Blueprint, Response, render_template, send_from_directory

from dev.config import PLATFORM_KEY_SECRET
from dev.simulator.panels import PANELS, Section

SOCKET_CLIENT_DIRECTORY = Path(__file__).parents[3] / "node_modules" / "socket.io-client" / "dist"

blueprint = Blueprint(
    "simulator", __name__, url_prefix="/dev", static_folder="static", template_folder="templates"
)


@blueprint.context_processor
def get_template_context() -> dict[str, str]:
    return {"platform_key": PLATFORM_KEY_SECRET}


@blueprint.get("")
def show_simulator() -> str:
    return render_template("simulator/index.html", sections=Section, panels=PANELS)


@blueprint.get("/checkout")
def show_checkout() -> str:
    return render_template("simulator/checkout.html")


@blueprint.get("/static/socket.io.js")
def get_socket_client() -> Response:
    return send_from_directory(SOCKET_CLIENT_DIRECTORY, "socket.io.esm.min.js")
