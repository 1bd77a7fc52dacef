"""Offers in every state between the test logins and the other sample collectors."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from decimal import Decimal
from itertools import combinations, product
from uuid import UUID

from arrivage.core.clock import PARIS
from arrivage.core.unit_of_work import UnitOfWork
from arrivage.trades import messages, offers
from arrivage.trades.copies import get_trade_options
from arrivage.trades.schemas import (
    MAX_INTEGER,
    AvailableCopy,
    CounterOffer,
    MeetingInput,
    NewMessage,
    NewOffer,
    OfferLineInput,
    TermsInput,
)
from arrivage.users.models import User
from dev.sample_data.stores import get_sample_store
from dev.sample_data.users import ADULT, MODERATOR, OTHER_COLLECTORS, SECOND_ADULT, get_sample_user

REPLY_DELAY = timedelta(minutes=7)
MEETING_TIME = time(15, tzinfo=PARIS)
EARLIER_TRADE_COUNTS = (14, 6, 3, 0, 21, 1)


def build_lines(copies: Sequence[AvailableCopy]) -> list[OfferLineInput]:
    return [OfferLineInput(**dict(copy) | {"card_id": copy.card.id, "quantity": 1}) for copy in copies]


def sum_values(copies: Sequence[AvailableCopy]) -> Decimal:
    variants = (variant for copy in copies for variant in copy.card.variants if variant.key == copy.variant)
    return sum((variant.value_eur or Decimal(0) for variant in variants), Decimal(0))


def list_selections(copies: Sequence[AvailableCopy]) -> list[Sequence[AvailableCopy]]:
    """Every choice of two or three `copies`, or all of them if there are fewer."""
    return [*combinations(copies, 2), *combinations(copies, 3)] or [copies]


async def build_terms(
    work: UnitOfWork, sender: User, recipient: User, cash_eur: int, message: str, gain_eur: int
) -> TermsInput:
    """The matching cards that bring the sender's gain closest to `gain_eur`."""
    options = await get_trade_options(work, sender, recipient.id, None)
    give, receive = min(
        product(list_selections(options.give), list_selections(options.receive)),
        key=lambda swap: abs(sum_values(swap[0]) + cash_eur + gain_eur - sum_values(swap[1])),
    )
    return TermsInput(
        give=build_lines(give), receive=build_lines(receive), cash_eur=Decimal(cash_eur), message=message
    )


@dataclass
class Script:
    """Plays an offer's history through the services, moving `work.now` between the steps."""

    work: UnitOfWork
    end_time: datetime
    offer_id: UUID = field(init=False)
    terms: TermsInput = field(init=False)

    async def send_offer(
        self, hours_ago: int, sender: User, recipient: User, cash_eur: int, message: str, gain_eur: int = 0
    ) -> None:
        self.work.now = self.end_time - timedelta(hours=hours_ago)
        self.terms = await build_terms(self.work, sender, recipient, cash_eur, message, gain_eur)
        new_offer = NewOffer(**dict(self.terms), recipient_id=recipient.id)
        self.offer_id = (await offers.create_offer(self.work, sender, new_offer)).id

    async def send_counter_offer(self, sender: User, cash_eur: int, message: str) -> None:
        """Keeps the cards and changes the cash."""
        counter_offer = CounterOffer(
            give=self.terms.receive,
            receive=self.terms.give,
            cash_eur=Decimal(cash_eur),
            message=message,
            revision_number=1,
        )
        await offers.counter_offer(*await self.start_step(sender), counter_offer)

    async def send_message(self, sender: User, body: str) -> None:
        await messages.send_message(*await self.start_step(sender), NewMessage(body=body))

    async def set_meeting(self, user: User, store_name: str, days_ahead: int) -> None:
        store = await get_sample_store(self.work, store_name)
        starts_at = datetime.combine(self.work.now.date() + timedelta(days=days_ahead), MEETING_TIME)
        await offers.set_meeting(
            *await self.start_step(user), MeetingInput(store_id=store.id, starts_at=starts_at)
        )

    async def start_step(self, user: User) -> tuple[UnitOfWork, User, UUID]:
        """`user` reads the thread. Returns the first arguments of every action."""
        self.work.now += REPLY_DELAY
        await messages.mark_messages_read(self.work, user, self.offer_id, MAX_INTEGER)
        return self.work, user, self.offer_id


async def seed_trades(work: UnitOfWork) -> None:
    samples = (ADULT, SECOND_ADULT, MODERATOR, *OTHER_COLLECTORS[:4])
    alex, *others = [await get_sample_user(work, sample) for sample in samples]
    camille, ines, yanis, margaux, theo, lina = others
    for user, trade_count in zip(others, EARLIER_TRADE_COUNTS, strict=True):
        user.completed_trade_count = trade_count
    script = Script(work, work.now)

    await script.send_offer(200, alex, camille, 0, "Bonjour Camille, cet échange vous tente ?")
    await offers.decline_offer(*await script.start_step(camille), revision_number=1)
    await script.start_step(alex)

    await script.send_offer(150, ines, alex, 0, "Bonjour ! Je passe à Lyon 3e cette semaine.")
    await offers.cancel_offer(*await script.start_step(ines))
    await script.start_step(alex)

    await script.send_offer(120, lina, alex, 2, "Bonjour, une carte contre une carte ?")
    await offers.accept_offer(*await script.start_step(alex), revision_number=1)
    await script.set_meeting(lina, "Carte Blanche", days_ahead=1)
    work.now += timedelta(days=2)
    await offers.complete_offer(*await script.start_step(lina))
    await script.send_message(alex, "Merci, à une prochaine !")

    await script.send_offer(50, alex, theo, 12, "Bonjour Théo, je vous les achète volontiers.")

    await script.send_offer(30, ines, alex, 0, "Je retente ma chance, avec plus de temps cette fois.")
    await offers.accept_offer(*await script.start_step(alex), revision_number=1)

    await script.send_offer(
        26, alex, camille, 0, "Bonjour ! J’ai plusieurs cartes de votre liste.", gain_eur=5
    )
    await script.send_counter_offer(camille, -5, "Avec 5 € en plus, c’est parfait pour moi.")
    await offers.accept_offer(*await script.start_step(alex), revision_number=2)
    work.now = script.end_time - timedelta(hours=1)
    await script.send_message(camille, "Ça me va ! Elles sont sous sleeve depuis l’ouverture.")
    await script.send_message(alex, "Parfait. Dans l’après-midi ?")
    await script.set_meeting(camille, "Le Repaire des Cartes", days_ahead=6)
    await script.start_step(alex)

    await script.send_offer(5, alex, margaux, 0, "Bonjour Margaux, un échange à la Part-Dieu ?")
    await script.send_counter_offer(margaux, -3, "D’accord si vous ajoutez 3 €.")

    await script.send_offer(2, yanis, alex, 0, "Salut ! Je suis dans le quartier, dispo ce soir.")
    await script.send_offer(
        3, ines, camille, 4, "Bonjour Camille, vos cartes sont-elles toujours disponibles ?"
    )
    work.now = script.end_time
