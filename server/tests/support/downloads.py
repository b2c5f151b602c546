"""Builders for tests of downloads and archives."""

import io
import resource
import zipfile
from contextlib import contextmanager

from forecost.clients.downloads import Downloader
from forecost.clients.host_policy import get_host


def build_downloader(*allowed_servers, **options):
    return Downloader([get_host(server.url_for("/")) for server in allowed_servers], **options)


def build_zip(contents_by_name):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in contents_by_name.items():
            archive.writestr(name, content)
    return buffer.getvalue()


@contextmanager
def limit_file_size(maximum_bytes):
    """Make the operating system refuse writes past `maximum_bytes`, as a full disk does."""
    limits = resource.getrlimit(resource.RLIMIT_FSIZE)
    resource.setrlimit(resource.RLIMIT_FSIZE, (maximum_bytes, limits[1]))
    try:
        yield
    finally:
        resource.setrlimit(resource.RLIMIT_FSIZE, limits)
