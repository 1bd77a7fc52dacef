from typing import NamedTuple

from arrivage.core.schemas import Language
from arrivage.restocks.models import PurchaseMode
from arrivage.restocks.schemas import RestockedProduct


class EmailTexts(NamedTuple):
    subject: str
    body: str
    in_store: str
    purchase_modes: dict[PurchaseMode, str]
    unsubscribe_question: str
    unsubscribe_button: str
    unsubscribe_result: str


EMAIL_TEXTS = {
    Language.FR: EmailTexts(
        subject="{heading} : {store}",
        body=(
            "{subject}\n\n{products}\n\nVoir l’arrivage dans l’application :\n{report_url}\n\n"
            "Vous recevez cet e-mail car vous avez activé les alertes par e-mail dans Arrivage.\n"
            "Se désabonner : {unsubscribe_url}\n"
        ),
        in_store="En rayon",
        purchase_modes={
            PurchaseMode.IN_STOCK: "En stock en ligne",
            PurchaseMode.PREORDER: "Précommande",
            PurchaseMode.RAFFLE: "Tirage au sort",
            PurchaseMode.INVITATION: "Sur invitation",
        },
        unsubscribe_question="Ne plus recevoir d’alertes par e-mail ?",
        unsubscribe_button="Me désabonner",
        unsubscribe_result="Vous ne recevrez plus d’alertes par e-mail.",
    ),
    Language.EN: EmailTexts(
        subject="{heading}: {store}",
        body=(
            "{subject}\n\n{products}\n\nSee the restock in the app:\n{report_url}\n\n"
            "You are receiving this email because you turned on email alerts in Arrivage.\n"
            "Unsubscribe: {unsubscribe_url}\n"
        ),
        in_store="On the shelf",
        purchase_modes={
            PurchaseMode.IN_STOCK: "In stock online",
            PurchaseMode.PREORDER: "Pre-order",
            PurchaseMode.RAFFLE: "Raffle",
            PurchaseMode.INVITATION: "Invitation only",
        },
        unsubscribe_question="Stop receiving alerts by email?",
        unsubscribe_button="Unsubscribe",
        unsubscribe_result="You will no longer receive alerts by email.",
    ),
}


def format_product_line(product: RestockedProduct, language: Language) -> str:
    if product.price_eur is None:
        return f"- {product.name}"
    price = f"{product.price_eur} €".replace(".", ",") if language is Language.FR else f"€{product.price_eur}"
    return f"- {product.name}, {price}"
