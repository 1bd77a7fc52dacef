from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse
from jwt.algorithms import RSAAlgorithm
from pydantic import SecretStr

CLIENT_ID = "com.example.arrivage"
KEY_ID = "test-key"
REFRESH_TOKEN = "apple-refresh-token"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())


def create_apple_app():
    """A stand-in for Apple's REST API with a local key set. `state.revoked_tokens` records revocations."""
    app = FastAPI()
    app.state.revoked_tokens = []

    @app.get("/auth/keys")
    def get_keys():
        key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
        return {"keys": [key | {"kid": KEY_ID, "alg": "RS256"}]}

    @app.post("/auth/token")
    async def exchange_code(request: Request):
        code = (await request.form())["code"]
        if code == "code-without-token":
            return {}
        if code != "valid-code":
            return JSONResponse({"error": "invalid_grant"}, 400)
        return {"refresh_token": REFRESH_TOKEN}

    @app.post("/auth/revoke")
    async def revoke_token(request: Request):
        app.state.revoked_tokens.append((await request.form())["token"])

    return app


def configure_apple(settings, address):
    pem = CLIENT_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
    settings.apple_url = f"http://{address}"
    settings.apple_client_id = CLIENT_ID
    settings.apple_team_id = "TEAM"
    settings.apple_key_id = "KEY"
    settings.apple_private_key = SecretStr(pem.decode())
