from fastapi import APIRouter, WebSocket

from arrivage.auth import email_codes, service
from arrivage.auth.client_address import ClientAddress
from arrivage.auth.schemas import (
    AppleNonceResponse,
    AppleSignInRequest,
    EmailSignInRequest,
    RegistrationRequest,
    RegistrationRequired,
    SignedIn,
    SignInCodeRequest,
)
from arrivage.auth.socket import serve_socket
from arrivage.core.dependencies import AppResources, Work
from arrivage.users.dependencies import CurrentSession
from arrivage.users.sessions import revoke_session

router = APIRouter(tags=["auth"])


@router.post("/auth/email/code", status_code=204)
async def request_sign_in_code(
    resources: AppResources, address: ClientAddress, body: SignInCodeRequest
) -> None:
    await email_codes.send_code(resources, body.email, body.language, address)


@router.post("/auth/email")
async def sign_in_with_email(
    resources: AppResources, body: EmailSignInRequest
) -> SignedIn | RegistrationRequired:
    return await service.sign_in_with_email(resources, body.email, body.code)


@router.post("/auth/apple/nonce")
async def create_apple_nonce(work: Work, address: ClientAddress) -> AppleNonceResponse:
    return AppleNonceResponse(nonce=await service.create_apple_nonce(work, address))


@router.post("/auth/apple")
async def sign_in_with_apple(
    resources: AppResources, address: ClientAddress, body: AppleSignInRequest
) -> SignedIn | RegistrationRequired:
    return await service.sign_in_with_apple(resources, body, address)


@router.post("/auth/registration", status_code=201)
async def register_user(work: Work, body: RegistrationRequest) -> SignedIn:
    return await service.register_user(work, body)


@router.delete("/auth/session", status_code=204)
async def sign_out(claims: CurrentSession, work: Work) -> None:
    await revoke_session(work, claims)


@router.websocket("/socket")
async def open_socket(websocket: WebSocket) -> None:
    await serve_socket(websocket, websocket.app.state.socket_hub)
