import asyncio
import json
import socket
from contextlib import asynccontextmanager

import uvicorn

RECEIVE_TIMEOUT_SECONDS = 10


@asynccontextmanager
async def serve_app(app):
    """Serve an ASGI app on a free loopback port and yield its "host:port"."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_level="warning"))
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield f"127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


class SocketClient:
    def __init__(self, connection):
        self.connection = connection

    async def send_message(self, **message):
        await self.connection.send(json.dumps(message))

    async def receive_event(self, event_type):
        """Return the next event of `event_type`, skipping the others."""
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while (event := json.loads(await self.connection.recv()))["type"] != event_type:
                pass
        return event

    async def wait_for_close_code(self):
        await asyncio.wait_for(self.connection.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
        return self.connection.close_code
