from arrivage.auth.schemas import PongEvent
from arrivage.core.events import CloseCode
from arrivage.core.presence import list_present_user_ids
from arrivage.core.socket_hub import MAX_QUEUED_MESSAGES, SocketConnection
from arrivage.core.unit_of_work import open_unit_of_work


async def test_published_event_reaches_socket(resources, collector, open_socket):
    socket = await open_socket(collector)

    async with open_unit_of_work(resources) as work:
        work.publish_event(PongEvent(), [collector.user.id])

    assert await socket.receive_event("pong") == {"type": "pong"}


async def test_only_users_with_socket_are_present(resources, collector, create_client, open_socket):
    await create_client()
    await open_socket(collector)

    assert await list_present_user_ids(resources) == {str(collector.user.id)}


async def test_full_send_queue_closes_connection():
    connection = SocketConnection("session")

    for _ in range(MAX_QUEUED_MESSAGES + 1):
        connection.send_message("{}")

    assert connection.close_code.result() is CloseCode.EVENTS_MISSED
