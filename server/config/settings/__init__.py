from config.settings.base import *  # noqa: F403
from config.settings.live_updates import *  # noqa: F403
from config.settings.staff import *  # noqa: F403
from config.settings.storage import *  # noqa: F403
