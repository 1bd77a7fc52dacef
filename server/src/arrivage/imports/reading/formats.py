"""The exports of other apps, as column mappings. Headers compare without case, accents or punctuation."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from functools import lru_cache

from arrivage.binder.models import Condition
from arrivage.core.text import normalize_text
from arrivage.imports.schemas import ImportField


def build_scale(labels_by_grade: Iterable[str]) -> dict[str, Condition]:
    """Take the labels of NM, EX, GD, PL and PO, each separated by "|"."""
    return {
        label: condition
        for condition, labels in zip(Condition, labels_by_grade, strict=True)
        for label in labels.split("|")
    }


# "LP" is below GD in Europe ("Light Played") and above it in the United States ("Lightly Played").
EUROPEAN_SCALE = build_scale(
    (
        "nm|mt|m|mint|nearmint|neuve|neuf|quasineuf|quasineuve|commeneuve|presqueneuve|parfait",
        "ex|exc|excellent|excellente|lightlyplayed|slightlyplayed|sp",
        "gd|good|tresbon|tresbonne|moderatelyplayed|mp",
        "pl|lp|played|lightplayed|bon|bonne|moyen|moyenne|joue|jouee|heavilyplayed|hp",
        "po|poor|abime|abimee|mauvais|mauvaise|damaged|dmg",
    )
)
AMERICAN_SCALE = EUROPEAN_SCALE | {"lp": Condition.EX}
CARDMARKET_SCALE = EUROPEAN_SCALE | build_scale(("1|2", "3", "4", "5|6", "7"))


@lru_cache(maxsize=1024)
def normalize_header(header: str) -> str:
    return normalize_text(header.replace("#", " number ").replace("°", "o").partition("(")[0]).replace(
        " ", ""
    )


@dataclass(frozen=True)
class ImportFormat:
    app_name: str | None
    # The headers that identify the format, separated by "|".
    signature: str
    # The headers of each `ImportField`, separated by "|", the preferred one first.
    columns: Mapping[str, str]
    conditions: Mapping[str, Condition] = field(default_factory=lambda: EUROPEAN_SCALE)
    # Sets that this app names like an international one.
    asian_set_names: tuple[str, ...] = ()
    is_game_in_set_name: bool = False
    # When set, the rows of any other list type repeat owned cards.
    owned_list_type: str | None = None
    # Variants and grades are the binder's own text, and are not interpreted.
    is_verbatim: bool = False

    def has_signature(self, headers: list[str]) -> bool:
        return {normalize_header(header) for header in self.signature.split("|") if header} <= set(headers)

    def assign_fields(self, headers: list[str]) -> list[ImportField | None]:
        fields: list[ImportField | None] = [None] * len(headers)
        for field_name, candidates in self.columns.items():
            for header in map(normalize_header, candidates.split("|")):
                if header in headers and fields[headers.index(header)] is None:
                    fields[headers.index(header)] = ImportField(field_name)
                    break
        # An "id" column is often a row counter, so it does not make a header usable by itself.
        if "id" in headers and not can_identify_cards(set(fields) - {ImportField.CARD_ID}):
            fields[headers.index("id")] = None
        return fields


COMMON_COLUMNS = {"quantity": "Quantity", "condition": "Condition", "language": "Language"}
DRAGON_SHIELD_COLUMNS = COMMON_COLUMNS | {
    "set": "Set Name",
    "set_code": "Set Code",
    "number": "Card Number",
    "name": "Card Name",
    "variant": "Printing",
    "trade_quantity": "Trade Quantity",
}
POKECARDEX_COLUMNS = {
    "set": "Serie",
    "number": "Numero",
    "name": "Nom",
    "language": "Langue",
    "condition": "Etat",
}

GENERIC_FORMAT = ImportFormat(
    None,
    "",
    {
        "card_id": "Identifiant Arrivage|Arrivage ID|Card ID|TCGdex ID|Identifiant|ID",
        "cardmarket_id": "Cardmarket ID|ID Cardmarket",
        "set": "Set|Set Name|Extension|Expansion|Nom de l'extension|Nom du set|Nom de la série"
        "|Série|Series|Édition",
        "set_code": "Set Code|Set ID|Code série|Code extension|Code set|Abréviation",
        "number": "Number|Card Number|Collector Number|Card No|Numéro|Numéro de carte"
        "|N° de carte|N° carte|No|Num|Nr",
        "name": "Name|Card Name|Nom|Nom de la carte|Nom carte|Product Name|Carte|Card|Pokémon",
        "quantity": "Quantity|Quantité|Qty|Qté|Qt|Count|Amount|Copies"
        "|Nombre|Nb|Exemplaires|Nombre d'exemplaires|Quantité possédée|Possédée|Possédées|Possédé|Owned",
        "trade_quantity": "Trade Quantity|For Trade|Trade|À échanger|Échange",
        "variant": "Variant|Variante|Version|Printing|Finish|Finition|Édition",
        "condition": "Condition|État",
        "language": "Language|Langue|Lang",
        "grade": "Grade|Gradation",
        "wishlist": "Wishlist|Wanted|Want|Recherchée|Souhait|Liste|List",
        "max_price": "Max Price|Prix max|Prix maximum",
        "game": "Game|Jeu",
        "is_reverse": "Reverse|Reverse Holo",
        "is_first_edition": "First Edition|1st Edition|1re édition|1ère édition",
    },
)

# A spreadsheet with one count, or one check mark, per variant.
VARIANT_COUNT_COLUMNS = {
    "normal_count": "Normale|Normales|Normal",
    "holo_count": "Holo|Holos",
    "reverse_count": "Reverse|Reverses|Reverse Holo",
    "first_edition_count": GENERIC_FORMAT.columns["is_first_edition"],
    **GENERIC_FORMAT.columns,
}

FORMATS = (
    ImportFormat("Arrivage", "Identifiant Arrivage", GENERIC_FORMAT.columns, is_verbatim=True),
    ImportFormat("Arrivage", "Arrivage ID", GENERIC_FORMAT.columns, is_verbatim=True),
    ImportFormat(
        "Pokécardex",
        "Serie|Numero|Version|Quantite",
        {**GENERIC_FORMAT.columns, **POKECARDEX_COLUMNS, "variant": "Version"},
    ),
    ImportFormat(
        "Pokécardex",
        "Nb Normal|Nb Reverse",
        POKECARDEX_COLUMNS
        | {
            "normal_count": "Nb Normal",
            "first_edition_count": "Nb Ed1",
            "reverse_count": "Nb Reverse",
            "special_count": "Nb Spéciale",
        },
    ),
    ImportFormat(
        "Collectr",
        "Portfolio Name|Variance",
        {
            "game": "Category",
            "set": "Set",
            "number": "Card Number",
            "name": "Product Name",
            "quantity": "Quantity",
            "variant": "Variance",
            "condition": "Card Condition",
            "grade": "Grade",
            "wishlist": "Watchlist",
        },
        AMERICAN_SCALE,
        asian_set_names=("pokemon 151",),
    ),
    ImportFormat(
        "TCG Collector",
        "TCG region",
        {
            "region": "TCG region",
            "set": "Expansion",
            "number": "Card number",
            "name": "Card name",
            "quantity": "Quantity",
            "variant": "Card variant",
            "condition": "Card condition",
            "language": "Card language",
        },
        AMERICAN_SCALE,
    ),
    ImportFormat(
        "TCGplayer",
        "Simple Name",
        COMMON_COLUMNS | {"set": "Set", "number": "Card Number", "name": "Name", "variant": "Printing"},
        AMERICAN_SCALE,
    ),
    ImportFormat("Dragon Shield", "Folder Name|Trade Quantity", DRAGON_SHIELD_COLUMNS),
    ImportFormat(
        "Sorted",
        "List Type|List Name",
        DRAGON_SHIELD_COLUMNS | {"game": "Collection", "wishlist": "List Type"},
    ),
    ImportFormat(
        "PriceCharting",
        "product-name|console-name",
        {"set": "console-name", "name": "product-name", "quantity": "quantity", "grade": "include-string"},
        is_game_in_set_name=True,
    ),
    ImportFormat(
        "Cardmarket",
        "idProduct",
        {
            "cardmarket_id": "idProduct",
            "set": "Exp. Name",
            "name": "English Name",
            "quantity": "groupCount|Amount",
            "language": "idLanguage|Language",
            "condition": "condition",
            "is_reverse": "isReverseHolo|ReverseHolo?",
            "is_first_edition": "isFirstEd|FirstEd?",
            "is_playset": "isPlayset|Playset?",
        },
        CARDMARKET_SCALE,
    ),
    ImportFormat(
        "Cardmarket",
        "Shipment nr.",
        {
            "cardmarket_id": "Product ID",
            "game": "Category",
            "set": "Expansion",
            "name": "Localized Product Name|Article",
            "quantity": "Amount",
        },
    ),
    ImportFormat(
        "TCG PowerTools",
        "cardmarketId|cn",
        COMMON_COLUMNS
        | {
            "cardmarket_id": "cardmarketId",
            "set": "set",
            "set_code": "setCode",
            "number": "cn",
            "name": "name",
            "variant": "finishType",
            "is_reverse": "isReverseHolo",
            "is_first_edition": "isFirstEd",
        },
    ),
    ImportFormat(
        "pkmn.gg",
        "set_code|ptcgo_code",
        COMMON_COLUMNS
        | {"set": "set_code", "set_code": "ptcgo_code", "number": "number", "variant": "variant"},
        AMERICAN_SCALE,
    ),
    ImportFormat(
        "Dex",
        "Type|Category|Locale|Set|Id",
        {
            **GENERIC_FORMAT.columns,
            "list_type": "Type",
            "wishlist": "Category",
            "region": "Locale",
        },
        owned_list_type="collection",
    ),
    ImportFormat("Dex", "Set|Number|Variant|Quantity", GENERIC_FORMAT.columns),
    *(ImportFormat(None, header, VARIANT_COUNT_COLUMNS) for header in ("Normale", "Normales", "Normal")),
)


def detect_format(headers: list[str]) -> ImportFormat:
    return next((candidate for candidate in FORMATS if candidate.has_signature(headers)), GENERIC_FORMAT)


def can_identify_cards(fields: Iterable[ImportField | None]) -> bool:
    assigned = set(fields)
    has_set = bool(assigned & {ImportField.SET, ImportField.SET_CODE})
    has_id = bool(assigned & {ImportField.CARD_ID, ImportField.CARDMARKET_ID})
    return has_id or sum((has_set, ImportField.NUMBER in assigned, ImportField.NAME in assigned)) >= 2
