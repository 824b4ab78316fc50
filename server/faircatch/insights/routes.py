"""HTTP routes."""

from flask_smorest import Blueprint

blueprint = Blueprint("insights", __name__)
