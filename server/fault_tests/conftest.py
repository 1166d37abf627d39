import shutil
import signal
from contextlib import ExitStack
from tempfile import TemporaryDirectory

import pytest

from fault_tests.processes import Postgres, Redis, find_postgres_directory
from fault_tests.stack import Stack


@pytest.fixture(scope="package")
def running_stack():
    if not (find_postgres_directory() and shutil.which("redis-server")):
        pytest.skip("The fault tests need the programs initdb, postgres and redis-server")
    with ExitStack() as cleanup:
        # By default SIGTERM ends pytest without teardown, which would leave the servers running.
        previous_handler = signal.signal(signal.SIGTERM, signal.default_int_handler)
        cleanup.callback(signal.signal, signal.SIGTERM, previous_handler)
        # Not pytest's directory, which the postgres user cannot enter.
        postgres = Postgres(cleanup.enter_context(TemporaryDirectory()))
        redis = Redis(cleanup.enter_context(TemporaryDirectory()))
        for server in (postgres, redis):
            cleanup.callback(server.stop)
            server.start()
        yield Stack(postgres, redis, cleanup)


@pytest.fixture
def stack(running_stack):
    running_stack.reset()
    return running_stack
