from tests.support.linking_fixtures import *  # noqa: F403
