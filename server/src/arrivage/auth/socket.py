"""The life of one WebSocket. docs/server.md describes the protocol."""

import asyncio
from contextlib import suppress
from uuid import UUID, uuid4

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from arrivage.auth.schemas import AuthMessage, PingMessage, PongEvent, ReadyEvent
from arrivage.core.errors import UnauthorizedError, UnavailableError
from arrivage.core.events import CloseCode
from arrivage.core.presence import record_presence, remove_presence
from arrivage.core.socket_hub import SocketConnection, SocketHub
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.users.dependencies import AccountSuspendedError, ensure_not_suspended
from arrivage.users.sessions import decode_token, get_session_user

HANDSHAKE_TIMEOUT_SECONDS = 10
CLOSE_TIMEOUT_SECONDS = 5


async def serve_socket(websocket: WebSocket, hub: SocketHub) -> None:
    await websocket.accept()
    try:
        close_code = await _run_connection(websocket, hub)
    except WebSocketDisconnect:
        return
    except (UnauthorizedError, AccountSuspendedError):
        close_code = CloseCode.UNAUTHORIZED
    except (UnavailableError, TimeoutError):
        close_code = CloseCode.TRY_AGAIN_LATER
    except ValidationError:
        close_code = CloseCode.MALFORMED_MESSAGE
    # The peer may have left or stopped reading in the meantime.
    with suppress(WebSocketDisconnect, RuntimeError, TimeoutError):
        await asyncio.wait_for(websocket.close(close_code), CLOSE_TIMEOUT_SECONDS)


async def _run_connection(websocket: WebSocket, hub: SocketHub) -> CloseCode:
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        message = AuthMessage.model_validate_json(await _receive_frame(websocket))
        claims = decode_token(hub.resources.settings, message.token)
        await hub.subscribed.wait()
    # Registered before the session is read, so that no revocation can fall between the two.
    with hub.register_connection(str(claims.user_id), str(claims.session_id)) as connection:
        connection.send_message(ReadyEvent().model_dump_json())
        async with open_unit_of_work(hub.resources) as work:
            ensure_not_suspended(await get_session_user(work, claims))
        return await _exchange_messages(websocket, hub, connection, claims.user_id)


async def _exchange_messages(
    websocket: WebSocket, hub: SocketHub, connection: SocketConnection, user_id: UUID
) -> CloseCode:
    connection_id = uuid4().hex

    async def send_queued_messages() -> CloseCode:
        while True:
            await websocket.send_text(await connection.queue.get())

    async def answer_pings() -> CloseCode:
        while True:
            PingMessage.model_validate_json(await _receive_frame(websocket))
            await record_presence(hub.resources, user_id, connection_id)
            connection.send_message(PongEvent().model_dump_json())

    await record_presence(hub.resources, user_id, connection_id)
    futures = [
        connection.close_code,
        asyncio.create_task(answer_pings()),
        asyncio.create_task(send_queued_messages()),
    ]
    try:
        finished_futures, _ = await asyncio.wait(futures, return_when=asyncio.FIRST_COMPLETED)
        return finished_futures.pop().result()
    finally:
        for future in futures:
            future.cancel()
        await asyncio.gather(*futures, return_exceptions=True)
        await remove_presence(hub.resources, user_id, connection_id)


async def _receive_frame(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or message.get("bytes") or ""
