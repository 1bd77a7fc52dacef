import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert

from arrivage.auth.models import SignInCode
from arrivage.core.crypto import compute_keyed_hash
from arrivage.core.errors import InvalidRequestError
from arrivage.core.mail import MailUnavailableError, build_email
from arrivage.core.rate_limits import RateLimit, consume_rate_limit, refund_rate_limit
from arrivage.core.resources import Resources
from arrivage.core.schemas import Language
from arrivage.core.settings import Settings
from arrivage.core.unit_of_work import open_unit_of_work

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
EMAIL_LIMIT = RateLimit("sign-in codes per email", 5, timedelta(hours=1))

SUBJECTS = {Language.FR: "{code} est votre code Arrivage", Language.EN: "{code} is your Arrivage code"}
BODIES = {
    Language.FR: (
        "Voici votre code de connexion à Arrivage : {code}\n\n"
        "Il est valable 10 minutes. Ne le communiquez à personne.\n"
        "Si vous ne l’avez pas demandé, ignorez ce message.\n"
    ),
    Language.EN: (
        "Here is your Arrivage sign-in code: {code}\n\n"
        "It is valid for 10 minutes. Do not share it with anyone.\n"
        "If you did not ask for it, ignore this message.\n"
    ),
}


class IncorrectCodeError(InvalidRequestError):
    code = "code_incorrect"


class ExpiredCodeError(InvalidRequestError):
    code = "code_expired"


class CodeAttemptsExhaustedError(InvalidRequestError):
    code = "code_attempts_exhausted"


def hash_email(settings: Settings, email: str) -> bytes:
    return compute_keyed_hash(settings, "sign-in-email", email)


def hash_code(settings: Settings, email: str, code: str) -> bytes:
    return compute_keyed_hash(settings, "sign-in-code", f"{email}:{code}")


async def send_code(resources: Resources, email: str, language: Language, client_address: str) -> None:
    settings = resources.settings
    code = f"{secrets.randbelow(1_000_000):06d}"
    address_limit = RateLimit(
        "sign-in codes per client address", settings.sign_in_codes_per_address_per_hour, timedelta(hours=1)
    )
    async with open_unit_of_work(resources) as work:
        await consume_rate_limit(work, address_limit, client_address)
        await consume_rate_limit(work, EMAIL_LIMIT, email)
    # Sent between two transactions, so that a slow SMTP server holds no database connection.
    subject, body = SUBJECTS[language].format(code=code), BODIES[language].format(code=code)
    try:
        await resources.send_mail(build_email(settings, recipient=email, subject=subject, body=body))
    except MailUnavailableError:
        # Retries during an outage must not lock the user out. No code is stored, so none can be guessed.
        async with open_unit_of_work(resources) as work:
            await refund_rate_limit(work, EMAIL_LIMIT, email)
        raise
    async with open_unit_of_work(resources) as work:
        values = {
            "code_hash": hash_code(settings, email, code),
            "attempt_count": 0,
            "expires_at": work.now + CODE_LIFETIME,
        }
        await work.session.execute(
            insert(SignInCode)
            .values(email_hash=hash_email(settings, email), **values)
            .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
        )


async def consume_code(resources: Resources, email: str, code: str) -> None:
    """Raise unless `code` is valid. The attempt is committed first, so a refusal does not roll it back."""
    email_hash = hash_email(resources.settings, email)
    async with open_unit_of_work(resources) as work:
        stored_code = await work.session.scalar(
            update(SignInCode)
            .where(SignInCode.email_hash == email_hash, SignInCode.expires_at > work.now)
            .values(attempt_count=SignInCode.attempt_count + 1)
            .returning(SignInCode)
        )
        if stored_code is None:
            raise ExpiredCodeError("The address has no valid code")
        remaining_attempts = MAX_ATTEMPTS - stored_code.attempt_count
        is_correct = hmac.compare_digest(stored_code.code_hash, hash_code(resources.settings, email, code))
        if is_correct and remaining_attempts >= 0:
            await work.session.execute(delete(SignInCode).filter_by(email_hash=email_hash))
            return
    if remaining_attempts <= 0:
        raise CodeAttemptsExhaustedError(f"The code was tried {MAX_ATTEMPTS} times; request a new one")
    raise IncorrectCodeError("code is incorrect", count=remaining_attempts)
