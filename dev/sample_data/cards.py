"""A fictional catalogue with generated artwork. Its ids are not TCGdex ids, so both can be loaded."""

from concurrent.futures import ThreadPoolExecutor
from datetime import date, timedelta
from decimal import Decimal
from functools import partial
from random import Random
from typing import NamedTuple

from sqlalchemy import insert

from arrivage.cards.images import encode_image, save_card_image
from arrivage.cards.models import Card, CardSet, CardValuePoint, CardVariant
from arrivage.core.settings import Settings
from arrivage.core.unit_of_work import UnitOfWork
from dev.sample_data.card_art.face import FaceDesign, render_face
from dev.sample_data.card_art.palettes import PALETTES
from dev.sample_data.card_art.subjects import SUBJECTS

CARDS_PER_SET = 40
OFFICIAL_CARD_COUNT = 36
HISTORY_POINT_COUNT = 30
HISTORY_INTERVAL = timedelta(days=3)
ILLUSTRATORS = ("Atelier Brume", "Studio Lucarne", "Encre & Sel", "Maison Pastel", "Atelier Nord")
# Another print of demo1-001 without an image or a value: it shows the drawn fallback face, and
# makes a scan of demo1-001 a result to check.
REPRINT_ID = "demo3-040"


class SampleSet(NamedTuple):
    id: str
    name_fr: str
    name_en: str
    abbreviation: str
    age_days: int


class Rarity(NamedTuple):
    name_fr: str
    name_en: str
    variant_keys: tuple[str, ...]
    median_value_eur: float
    is_full_art: bool


SAMPLE_SETS = (
    SampleSet("demo1", "Horizons Lointains", "Distant Horizons", "HZL", 400),
    SampleSet("demo2", "Marées d’Étoiles", "Starlit Tides", "MDE", 220),
    SampleSet("demo3", "Jardins Célestes", "Sky Gardens", "JDC", 100),
)
COMMON = Rarity("Commune", "Common", ("normal", "reverse"), 0.2, is_full_art=False)
RARE = Rarity("Rare", "Rare", ("holo", "reverse"), 1.8, is_full_art=False)
ILLUSTRATION = Rarity("Illustration rare", "Illustration rare", ("holo",), 14, is_full_art=True)
SECRET = Rarity("Secrète", "Secret rare", ("holo",), 90, is_full_art=True)
RARITY_CYCLE = (COMMON, ILLUSTRATION, COMMON, RARE, ILLUSTRATION)
VARIANT_LABELS = {
    "normal": ("Normale", "Normal"),
    "holo": ("Holo", "Holo"),
    "reverse": ("Reverse", "Reverse"),
}


def build_card_set(sample: SampleSet, today: date) -> CardSet:
    return CardSet(
        id=sample.id,
        name_fr=sample.name_fr,
        name_en=sample.name_en,
        series_id="demo",
        series_name_fr="Atelier",
        series_name_en="Studio",
        abbreviation=sample.abbreviation,
        official_card_count=OFFICIAL_CARD_COUNT,
        card_count=CARDS_PER_SET,
        release_date=today - timedelta(days=sample.age_days),
    )


def round_value(value: float) -> Decimal:
    return Decimal(f"{max(value, 0.02):.2f}")


def build_variants(rarity: Rarity, random: Random, value_date: date | None) -> list[CardVariant]:
    value = rarity.median_value_eur * random.lognormvariate(0, 0.6)
    return [
        CardVariant(
            key=key,
            position=position,
            label_fr=VARIANT_LABELS[key][0],
            label_en=VARIANT_LABELS[key][1],
            value_eur=round_value(value * (2.5 if key == "reverse" else 1)) if value_date else None,
            value_date=value_date,
        )
        for position, key in enumerate(rarity.variant_keys)
    ]


def build_card(index: int, value_date: date) -> tuple[Card, FaceDesign]:
    sample_set, position = SAMPLE_SETS[index // CARDS_PER_SET], index % CARDS_PER_SET
    number = f"{position + 1:03}"
    card_id = f"{sample_set.id}-{number}"
    has_image = card_id != REPRINT_ID
    seed = index if has_image else 0
    # The two lengths are coprime, so each seed has its own pair.
    subject, palette = SUBJECTS[seed % len(SUBJECTS)], PALETTES[seed % len(PALETTES)]
    illustrator = ILLUSTRATORS[seed % len(ILLUSTRATORS)]
    rarity = (
        SECRET if position >= OFFICIAL_CARD_COUNT else RARITY_CYCLE[(seed + seed // 15) % len(RARITY_CYCLE)]
    )
    card = Card(
        id=card_id,
        set_id=sample_set.id,
        number=number,
        position=position,
        name_fr=f"{subject.name_fr} {palette.suffix_fr}",
        name_en=f"{palette.prefix_en} {subject.name_en}",
        rarity_fr=rarity.name_fr,
        rarity_en=rarity.name_en,
        illustrator=illustrator,
        has_image=has_image,
        variants=build_variants(rarity, Random(index), value_date if has_image else None),
    )
    printed_number = f"{sample_set.abbreviation}  {number}/{OFFICIAL_CARD_COUNT:03}"
    return card, FaceDesign(
        seed, subject, palette, card.name_fr, printed_number, illustrator, rarity.is_full_art
    )


def build_history(variant: CardVariant) -> list[dict[str, object]]:
    """A random walk backwards from the current value."""
    if variant.value_eur is None or variant.value_date is None:
        return []
    random = Random(f"{variant.card_id} {variant.key}")
    value, drift = float(variant.value_eur), random.uniform(-0.012, 0.006)
    points: list[dict[str, object]] = []
    for step in range(HISTORY_POINT_COUNT):
        points.append(
            {
                "card_id": variant.card_id,
                "variant_key": variant.key,
                "value_date": variant.value_date - step * HISTORY_INTERVAL,
                "value_eur": round_value(value),
            }
        )
        value *= random.lognormvariate(drift, 0.025)
    return points


def save_face(settings: Settings, card_id: str, design: FaceDesign) -> None:
    save_card_image(settings, card_id, encode_image(render_face(design)))


async def seed_cards(work: UnitOfWork) -> None:
    today = work.now.date()
    work.session.add_all(build_card_set(sample, today) for sample in SAMPLE_SETS)
    entries = [
        build_card(index, today - timedelta(days=1)) for index in range(len(SAMPLE_SETS) * CARDS_PER_SET)
    ]
    work.session.add_all(card for card, _ in entries)
    await work.session.flush()
    history = [point for card, _ in entries for variant in card.variants for point in build_history(variant)]
    await work.session.execute(insert(CardValuePoint), history)
    designs = {card.id: design for card, design in entries if card.has_image}
    with ThreadPoolExecutor() as executor:
        list(executor.map(partial(save_face, work.settings), designs, designs.values()))
