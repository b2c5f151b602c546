"""moto's S3 server, which keeps its objects in memory."""

import os

from flask import Flask

from dev.settings import S3_BUCKET


def create_storage_app() -> Flask:
    # moto reads this at import. Without it, a DEV_HOST such as laptop.local names a bucket.
    os.environ["S3_IGNORE_SUBDOMAIN_BUCKETNAME"] = "true"
    # Imported here, so that the other stand-ins start without waiting for it.
    from moto.moto_server.werkzeug_app import create_backend_app

    app = create_backend_app("s3")
    app.test_client().put(f"/{S3_BUCKET}")
    return app
