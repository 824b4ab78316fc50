"""HTTP routes."""

from flask_smorest import Blueprint

blueprint = Blueprint("ai", __name__)
