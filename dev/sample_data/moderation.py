"""Queue items of the kinds that corrections.py does not create, and a few earlier actions for the log."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from arrivage.core.schemas import Country
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.corrections.service import suggest_store
from arrivage.moderation.decisions import decide_item
from arrivage.moderation.restrictions import set_restriction
from arrivage.moderation.schemas import Decision, QueueItemKind, RestrictionType
from arrivage.prices.service import record_sightings
from arrivage.restocks.models import RestockReport, UrlStatus
from arrivage.safety.abuse_reports import create_abuse_report
from arrivage.safety.models import AbuseReason, AbuseTargetType
from arrivage.safety.schemas import NewAbuseReport
from arrivage.stores.models import StoreKind
from arrivage.stores.schemas import NewStore
from arrivage.trades.messages import send_message
from arrivage.trades.offers import create_offer
from arrivage.trades.schemas import NewMessage, NewOffer
from arrivage.users.models import User
from dev.sample_data.products import get_sample_product
from dev.sample_data.restocks import SAMPLE_REPORTS
from dev.sample_data.stores import get_sample_store
from dev.sample_data.users import MODERATOR, OTHER_COLLECTORS, get_sample_user

NEW_STORE = NewStore(
    name="Pioche & Compagnie",
    kind=StoreKind.SPECIALIST,
    country=Country.FR,
    street="14 rue de la Clef",
    postcode="59000",
    url="https://pioche-et-compagnie.example/",
)


async def send_scam_message(work: UnitOfWork, sender: User, recipient: User) -> UUID:
    new_offer = NewOffer(
        recipient_id=recipient.id, cash_eur=Decimal(20), message="Bonjour, ça vous intéresse ?"
    )
    offer = await create_offer(work, sender, new_offer)
    await send_message(work, recipient, offer.id, NewMessage(body="Oui ! On se retrouve en boutique ?"))
    body = "Non, donnez-moi d’abord votre numéro de carte sur paiement-rapide.example"
    return (await send_message(work, sender, offer.id, NewMessage(body=body))).id


async def hide_mistyped_price(work: UnitOfWork, moderator: User, reporter: User) -> None:
    product = await get_sample_product(work, "Booster Règne Delta")
    sightings = await record_sightings(
        work,
        reporter_id=reporter.id,
        store_id=(await get_sample_store(work, "Jouets Bellecour")).id,
        prices_by_product_id={product.id: Decimal(599)},
        created_at=work.now,
    )
    await set_restriction(work, moderator, RestrictionType.PRICE, sightings[product.id].id, "Virgule oubliée")


async def seed_moderation(work: UnitOfWork) -> None:
    moderator = await get_sample_user(work, MODERATOR)
    baptiste, salome = [await get_sample_user(work, sample) for sample in OTHER_COLLECTORS[4:6]]
    end_time = work.now

    work.now = end_time - timedelta(hours=22)
    correction = await suggest_store(work, salome.id, NEW_STORE)
    await decide_item(work, moderator, QueueItemKind.CORRECTION, correction.id, Decision(approved=True))

    work.now = end_time - timedelta(hours=7)
    await hide_mistyped_price(work, moderator, baptiste)
    message_report = NewAbuseReport(
        target_type=AbuseTargetType.MESSAGE,
        target_id=await send_scam_message(work, baptiste, salome),
        reason=AbuseReason.SCAM,
        comment="Il refuse de me rencontrer en magasin.",
    )
    await create_abuse_report(work, salome, message_report)

    work.now = end_time - timedelta(minutes=40)
    restock_report = NewAbuseReport(
        target_type=AbuseTargetType.RESTOCK_REPORT,
        target_id=SAMPLE_REPORTS[9].id,
        reason=AbuseReason.FALSE_INFORMATION,
        comment="Le vendeur dit n’avoir rien reçu cette semaine.",
    )
    await create_abuse_report(work, salome, restock_report)

    work.now = end_time
    report = await work.session.get_one(RestockReport, SAMPLE_REPORTS[8].id)
    report.url, report.url_status = "https://tirages.example/boosterie/regne-delta", UrlStatus.PENDING
