"""One application that serves every HTTP stand-in."""

from flask import Flask
from flask_cors import CORS

from dev.fakes import facebook, geocoder, google
from dev.fakes.insurer import routes as insurer_routes


def create_fakes_app() -> Flask:
    app = Flask(__name__)
    CORS(app)
    for module in (facebook, geocoder, google, insurer_routes):
        app.register_blueprint(module.blueprint)
    return app
