import secrets
from contextlib import AsyncExitStack

import httpx2
import hypothesis
import pytest
from websockets.asyncio.client import connect

import arrivage.worker  # noqa: F401  (registers the jobs)
from arrivage.app import create_app
from arrivage.core.database import API_STATEMENT_TIMEOUT
from arrivage.core.migrations import apply_migrations
from arrivage.core.resources import create_resources
from arrivage.core.settings import Settings
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.users.sessions import create_session_token
from tests.factories.products import build_product
from tests.factories.stores import build_store
from tests.factories.users import build_user
from tests.support.databases import create_temporary_database, delete_all_rows
from tests.support.fakes import FakeClock, FakeMailbox, InProcessJobQueue
from tests.support.servers import SocketClient, serve_app

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def anyio_backend():
    return "asyncio"


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        apply_migrations(Settings(database_url=url))
        yield url


@pytest.fixture(scope="session")
async def shared_resources(database_url):
    resources = create_resources(Settings(database_url=database_url), API_STATEMENT_TIMEOUT)
    yield resources
    await resources.close()


@pytest.fixture(scope="session")
def app(shared_resources):
    return create_app(shared_resources)


@pytest.fixture
async def resources(shared_resources, database_url, tmp_path):
    """Real PostgreSQL and Redis, an empty database, and a fake clock, mailbox and job queue."""
    shared_resources.settings = Settings(
        _env_file=None,
        environment="development",
        database_url=database_url,
        redis_prefix=f"arrivage-test-{secrets.token_hex(8)}",
        secret_key=secrets.token_hex(32),
        media_directory=tmp_path / "media",
    )
    shared_resources.clock = FakeClock()
    shared_resources.send_mail = FakeMailbox()
    shared_resources.send_job = InProcessJobQueue(shared_resources)
    await delete_all_rows(shared_resources.engine)
    return shared_resources


@pytest.fixture
def clock(resources):
    return resources.clock


@pytest.fixture
def mailbox(resources):
    return resources.send_mail


@pytest.fixture
def job_queue(resources):
    return resources.send_job


@pytest.fixture
def save_rows(resources):
    """Insert or update ORM rows in the given order, and return the first."""

    async def _save_rows(*rows):
        async with open_unit_of_work(resources) as work:
            for row in rows:
                work.session.add(row)
                await work.session.flush()
        return rows[0]

    return _save_rows


@pytest.fixture
def fetch_all(resources):
    """Return the first column of a statement's rows."""

    async def _fetch_all(statement):
        async with open_unit_of_work(resources) as work:
            return list(await work.session.scalars(statement))

    return _fetch_all


class ApiClient(httpx2.AsyncClient):
    def __init__(self, app, user=None, token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        super().__init__(transport=httpx2.ASGITransport(app), base_url="http://api", headers=headers)
        self.user = user
        self.token = token


@pytest.fixture
def client(app, resources):
    """An anonymous client."""
    return ApiClient(app)


@pytest.fixture
def create_client(app, resources):
    """Return a client signed in as `.user`: the given user, or one built from `fields`."""

    async def _create_client(user=None, **fields):
        async with open_unit_of_work(resources) as work:
            if user is None:
                user = build_user(**fields)
                work.session.add(user)
                await work.session.flush()
            return ApiClient(app, user, create_session_token(work, user))

    return _create_client


@pytest.fixture
async def collector(create_client):
    """A client signed in as an adult who lives in Lyon."""
    return await create_client()


@pytest.fixture
async def moderator(create_client):
    return await create_client(role="moderator", display_name="Inès")


@pytest.fixture
async def store(save_rows):
    """An active toy store, 1 km from the collector's home."""
    return await save_rows(build_store())


@pytest.fixture
async def product(save_rows):
    """An ETB whose RRP is 50.00 EUR."""
    return await save_rows(build_product())


@pytest.fixture
async def open_socket(app, resources):
    """Open a real WebSocket, authenticated as the given client unless it is None."""
    async with serve_app(app) as address, AsyncExitStack() as stack:

        async def open_for(api_client=None):
            socket = SocketClient(
                await stack.enter_async_context(connect(f"ws://{address}/socket", proxy=None))
            )
            if api_client is not None:
                await socket.send_message(type="auth", token=api_client.token)
                await socket.receive_event("ready")
            return socket

        yield open_for
