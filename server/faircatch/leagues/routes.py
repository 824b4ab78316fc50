"""HTTP routes."""

from flask_smorest import Blueprint

blueprint = Blueprint("leagues", __name__)
