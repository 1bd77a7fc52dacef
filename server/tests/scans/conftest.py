import pytest

from arrivage.cards.images import save_card_image
from arrivage.scans.loader import load_scan_index
from arrivage.scans.recognition import recognizer
from tests.factories.cards import build_card, build_card_set, build_variant
from tests.factories.scans import draw_card, encode_photo


@pytest.fixture(autouse=True)
def single_thread(monkeypatch):
    """An idle OpenMP thread spins, which makes these small searches several times slower on a busy host."""
    monkeypatch.setattr(recognizer, "THREAD_COUNT", 1)


@pytest.fixture
async def catalogue(resources, save_rows):
    """Indexed cards 001 and 002, whose artwork is named by their number. 003 is 002's imageless reprint."""
    await save_rows(
        build_card_set(),
        build_card("001", name_fr="Un", has_image=True, variants=[build_variant("normal", "12.50")]),
        build_card("002", name_fr="Deux", illustrator="Aya Ito", has_image=True),
        build_card("003", name_fr="Deux", illustrator="AYA ITO"),
        build_card("004", name_fr="Deux", illustrator="Ken Abe"),
    )
    for number in ("001", "002"):
        save_card_image(resources.settings, f"sv03.5-{number}", encode_photo(draw_card(number), "WEBP"))
    await load_scan_index(resources, None)
