"""The signed link that stops alert emails without a sign-in, and its page."""

import hmac
from uuid import UUID

from arrivage.alerts.email_texts import EMAIL_TEXTS
from arrivage.core.crypto import compute_keyed_hash
from arrivage.core.errors import NotFoundError
from arrivage.core.schemas import Language
from arrivage.core.settings import Settings
from arrivage.users.models import User

PAGE_TEMPLATE = """<!doctype html>
<html lang="{language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Arrivage</title>
<style>
  body {{ max-width: 26rem; margin: 20vh auto; padding: 18px; background: #080e14; color: #f2e9da; }}
  h1 {{ font: 500 1.6rem/1.25 Georgia, serif; }}
  button {{ padding: 14px; border: 0; border-radius: 13px; background: #e2c58d; font: 600 1rem system-ui; }}
</style>
{content}
</html>
"""


def _sign_user_id(settings: Settings, user_id: UUID) -> str:
    return compute_keyed_hash(settings, "unsubscribe", str(user_id)).hex()


def build_unsubscribe_url(settings: Settings, user: User) -> str:
    signature = _sign_user_id(settings, user.id)
    return f"{settings.public_url}/unsubscribe/{user.id}/{signature}?language={user.language}"


def verify_signature(settings: Settings, user_id: UUID, signature: str) -> None:
    if not hmac.compare_digest(signature.encode(), _sign_user_id(settings, user_id).encode()):
        raise NotFoundError("The unsubscribe link is invalid")


def render_question_page(language: Language) -> str:
    texts = EMAIL_TEXTS[language]
    form = f'<form method="post"><button>{texts.unsubscribe_button}</button></form>'
    return PAGE_TEMPLATE.format(language=language, content=f"<h1>{texts.unsubscribe_question}</h1>{form}")


def render_result_page(language: Language) -> str:
    return PAGE_TEMPLATE.format(
        language=language, content=f"<h1>{EMAIL_TEXTS[language].unsubscribe_result}</h1>"
    )
