"""HTTP routes."""

from flask_smorest import Blueprint

blueprint = Blueprint("trades", __name__)
