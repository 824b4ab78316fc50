"""HTTP routes."""

from flask_smorest import Blueprint

blueprint = Blueprint("players", __name__)
