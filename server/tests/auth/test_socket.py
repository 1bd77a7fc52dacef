import pytest


async def test_ping_is_answered(collector, open_socket):
    socket = await open_socket(collector)

    await socket.send_message(type="ping")

    assert await socket.receive_event("pong") == {"type": "pong"}


async def test_invalid_token_closes_with_4401(open_socket):
    socket = await open_socket()

    await socket.send_message(type="auth", token="not.a.token")

    assert await socket.wait_for_close_code() == 4401


async def test_suspended_user_is_refused(create_client, open_socket, clock):
    suspended = await create_client(suspended_at=clock.now)
    socket = await open_socket()

    await socket.send_message(type="auth", token=suspended.token)

    assert await socket.wait_for_close_code() == 4401


@pytest.mark.parametrize("frame", ["", "{", "[]", '{"type": "other"}', b"\x00\xff", "[" * 5000])
async def test_malformed_frame_closes_with_4400(collector, open_socket, frame):
    socket = await open_socket(collector)

    await socket.connection.send(frame)

    assert await socket.wait_for_close_code() == 4400


async def test_sign_out_closes_socket(collector, open_socket):
    socket = await open_socket(collector)

    await collector.delete("/auth/session")

    assert await socket.wait_for_close_code() == 4401


async def test_sign_out_keeps_socket_of_other_device(collector, create_client, open_socket):
    signed_out_socket = await open_socket(collector)
    other_socket = await open_socket(await create_client(collector.user))

    await collector.delete("/auth/session")
    await signed_out_socket.wait_for_close_code()
    await other_socket.send_message(type="ping")

    assert await other_socket.receive_event("pong") == {"type": "pong"}
