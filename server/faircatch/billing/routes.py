"""HTTP routes."""

from flask_smorest import Blueprint

blueprint = Blueprint("billing", __name__)
