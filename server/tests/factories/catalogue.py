"""A small catalogue with the irregularities of the real one."""

from datetime import date

from arrivage.cards.catalogue import Catalogue, CatalogueCard, CatalogueSet, CatalogueVariant
from tests.factories.cards import build_card, build_card_set, build_variant

SERIES_NAMES = {
    "sv": ("Écarlate et Violet", "Scarlet & Violet"),
    "swsh": ("Épée et Bouclier", "Sword & Shield"),
    "sm": ("Soleil et Lune", "Sun & Moon"),
    "hgss": ("HeartGold SoulSilver", "HeartGold & SoulSilver"),
    "base": ("Base", "Base"),
    "mc": ("Collection McDonald's", "McDonald's Collection"),
    "tk": ("Kits du dresseur", "Trainer kits"),
}
# Id, series, French name, English name, abbreviation and printed total; newest first.
SETS = (
    ("sv08.5", "sv", "Évolutions Prismatiques", "Prismatic Evolutions", "PRE", 131),
    ("sv06", "sv", "Mascarade Crépusculaire", "Twilight Masquerade", "TWM", 167),
    ("sv03.5", "sv", "151", "151", "MEW", 165),
    ("svp", "sv", "SVP Black Star Promos", "SVP Black Star Promos", "SVP", 225),
    ("sve", "sv", "Écarlate et Violet Énergie", "Scarlet & Violet Energy", "SVE", 24),
    ("sv01", "sv", "Écarlate et Violet", "Scarlet & Violet", "SVI", 198),
    ("swsh9", "swsh", "Stars Étincelantes", "Brilliant Stars", "BRS", 172),
    (
        "swsh9tg",
        "swsh",
        "Stars Étincelantes Galerie de Dresseurs",
        "Brilliant Stars Trainer Gallery",
        None,
        30,
    ),
    ("cel25", "swsh", "Célébrations", "Celebrations", "CEL", 25),
    ("cel25cc", "swsh", "Célébrations Collection Classique", "Celebrations Classic Collection", None, 25),
    ("2021swsh", "mc", "Collection McDonald's 2021", "McDonald's Collection 2021", "MCD21", 25),
    ("swshp", "swsh", "Promo SWSH", "SWSH Black Star Promos", None, 307),
    ("sm12", "sm", "Éclipse Cosmique", "Cosmic Eclipse", "CEC", 236),
    ("tk-sm-l", "tk", "SM Kit du dresseur (Lougarox)", "SM trainer Kit (Lycanroc)", None, 30),
    ("hgss4", "hgss", "Triomphant", "Triumphant", "TRI", 102),
    ("base2", "base", "Jungle", "Jungle", "JU", 64),
    ("base1", "base", "Set de Base", "Base Set", "BS", 102),
)
# Set, number, French name, English name, and the Cardmarket id of each variant key.
CARDS = (
    (
        "sv08.5",
        "059",
        "Noctali",
        "Umbreon",
        {"holo": 59, "reverse": 59, "reverse+pokeball": 60, "reverse+masterball": 61},
    ),
    ("sv08.5", "106", "Urne Terrestre", "Earthen Vessel", {"normal": None, "reverse": None}),
    ("sv06", "044", "Poissirène", "Goldeen", {"normal": None}),
    ("sv03.5", "001", "Bulbizarre", "Bulbasaur", {"normal": None}),
    ("sv03.5", "025", "Pikachu", "Pikachu", {"normal": 25, "reverse": 25}),
    ("sv03.5", "029", "Nidoran♀", "Nidoran♀", {"normal": None}),
    ("sv03.5", "030", "Nidorina", "Nidorina", {"normal": None}),
    ("sv03.5", "032", "Nidoran♂", "Nidoran♂", {"normal": None}),
    ("sv03.5", "173", "Pikachu", "Pikachu", {"holo": None}),
    ("sv03.5", "199", "Dracaufeu-ex", "Charizard ex", {"holo": None}),
    ("svp", "056", "Dracaufeu-ex", "Charizard ex", {"holo": None}),
    ("sve", "001", "Énergie Plante", "Grass Energy", {"normal": None}),
    ("sv01", "001", "Pomdepik", "Pineco", {"normal": None}),
    ("sv01", "199", "Tissenboule", "Tarountula", {"holo": None}),
    ("sv01", "257", "Énergie Électrique de base", "Basic Lightning Energy", {"holo": None}),
    ("swsh9", "005", "Tropius", "Tropius", {"normal": None}),
    ("swsh9tg", "TG05", "Zekrom", "Zekrom", {"holo": None}),
    ("cel25", "5", "Pikachu", "Pikachu", {"holo": None}),
    ("cel25", "15", "Lunala", "Lunala", {"holo": None}),
    ("cel25cc", "CC003", "Florizarre", "Venusaur", {"holo": None}),
    ("2021swsh", "25", "Pikachu", "Pikachu", {"normal": None}),
    ("swshp", "SWSH068", "Ronflex", "Snorlax", {"holo": None}),
    ("sm12", "156", "Arceus, Dialga et Palkia GX", "Arceus & Dialga & Palkia GX", {"holo": None}),
    ("tk-sm-l", "16", "Lougaroc", "Lycanroc", {"normal": None}),
    ("hgss4", "1", "Galeking", "Aggron", {"holo": None}),
    ("base2", "4", "Voltali", "Jolteon", {"holo": 4, "holo+1st-edition": 4}),
    ("base2", "20", "Voltali", "Jolteon", {"normal": 4}),
    ("base2", "64", "Poké Ball", "Poké Ball", {"normal": None}),
    ("base1", "4", "Dracaufeu", "Charizard", {"holo": 9, "holo+shadowless": 10}),
    ("base1", "11", "Nidoking", "Nidoking", {"holo": None}),
    ("base1", "37", "Nidorino", "Nidorino", {"normal": None}),
    ("base1", "76", "Éleveur de Pokémon", "Pokémon Breeder", {"normal": None}),
)


def build_catalogue_rows():
    """Return the sets and the cards, for `save_rows(*sets, *cards)`."""
    sets = [
        build_card_set(
            id=set_id,
            name_fr=name_fr,
            name_en=name_en,
            series_id=series_id,
            series_name_fr=SERIES_NAMES[series_id][0],
            series_name_en=SERIES_NAMES[series_id][1],
            abbreviation=abbreviation,
            official_card_count=total,
            card_count=total,
            release_date=date(2025 - index, 1, 1),
        )
        for index, (set_id, series_id, name_fr, name_en, abbreviation, total) in enumerate(SETS)
    ]
    cards = [
        build_card(
            number,
            set_id,
            [
                build_variant(key, card_id=f"{set_id}-{number}", cardmarket_id=value)
                for key, value in products.items()
            ],
            name_fr=name_fr,
            name_en=name_en,
        )
        for set_id, number, name_fr, name_en, products in CARDS
    ]
    return sets, cards


def copy_fields(row, record_class):
    return record_class._make(getattr(row, name) for name in record_class._fields)


def build_catalogue():
    """The same catalogue without a database."""
    sets, cards = build_catalogue_rows()
    return Catalogue(
        {card_set.id: CatalogueSet.model_validate(card_set) for card_set in sets},
        [copy_fields(card, CatalogueCard) for card in cards],
        {card.id: [copy_fields(variant, CatalogueVariant) for variant in card.variants] for card in cards},
    )
