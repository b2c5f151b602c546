from pydantic import SecretStr


def build_environment(settings):
    """Return the environment variables that configure a server with `settings`."""
    return {name.upper(): _format_value(value) for name, value in settings if value is not None}


def _format_value(value):
    if isinstance(value, list):
        return ",".join(map(_format_value, value))
    return value.get_secret_value() if isinstance(value, SecretStr) else str(value)
