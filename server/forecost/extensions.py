"""Flask extension objects, which `create_app` binds to an application."""

from datetime import datetime
from decimal import Decimal

from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, MetaData, Numeric, Text
from sqlalchemy.orm import DeclarativeBase, registry


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
        }
    )
    registry = registry(
        type_annotation_map={datetime: DateTime(timezone=True), Decimal: Numeric(12, 2), str: Text}
    )


db = SQLAlchemy(model_class=Model, session_options={"expire_on_commit": False})
jwt = JWTManager()
migrate = Migrate()
