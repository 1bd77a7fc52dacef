"""Resolves the set names and codes of other apps to candidate sets of the catalogue."""

import re
from collections import defaultdict
from collections.abc import Iterator, Mapping
from typing import NamedTuple

from rapidfuzz import fuzz, process

from arrivage.cards.catalogue import CatalogueSet
from arrivage.cards.numbers import strip_leading_zeros
from arrivage.cards.set_codes import list_series_codes, list_set_codes
from arrivage.core.text import normalize_text
from arrivage.imports.matching.names import split_tags
from arrivage.imports.matching.set_aliases import MIXED_SET_NAMES, SET_ALIASES

NOISE_PATTERN = re.compile(
    r"\b(black star|and|et|the|of|a|de|des|du|l|la|le|s"
    r"|pokemon|tcg|jcc|set|collection|cards?|cartes?)\b"
)
SYNONYMS = (
    (re.compile(r"\bx (and |et )?y\b"), "xy"),
    (re.compile(r"\bmc ?do\b"), "mcdonald"),
    (re.compile(r"\b(or )?heart ?gold\b"), "heartgold"),
    (re.compile(r"\b(argent )?soul ?silver\b"), "soulsilver"),
    (re.compile(r"\bhgss(?= trainer kit| kit)"), "hs"),
)
SUBSET_PATTERN = re.compile(
    r" (Trainer Gallery|Galarian Gallery|Shiny Vault|Classic Collection|Unown Collection)$"
)
SEGMENT_SEPARATOR_PATTERN = re.compile(r":|\s[-–]\s|—")
MIN_SIMILARITY = 90
TRAINER_KIT_SERIES_ID = "tk"


class SetResolution(NamedTuple):
    set_ids: tuple[str, ...] = ()
    # The name resembles a set's, so the card's name has to confirm it.
    is_approximate: bool = False
    # The cards come from many sets, which `set_ids` lists.
    is_mixed: bool = False
    # The part of the name that states a variant, as in "Base Set (Shadowless)".
    tags: tuple[str, ...] = ()


def build_set_key(name: str) -> str:
    """Ignore word order, plurals and filler words: "Promos X&Y" equals "XY Black Star Promos"."""
    text = normalize_text(name)
    for pattern, replacement in SYNONYMS:
        text = pattern.sub(replacement, text)
    text = NOISE_PATTERN.sub(" ", text)
    words = {word.removesuffix("s") if len(word) > 4 else word for word in text.split()}
    return " ".join(sorted(words - {"promo"} if "mcdonald" in words else words))


def build_code_key(code: str) -> str:
    """The codes sv03.5, SV3pt5 and sv35 have the same key."""
    return strip_leading_zeros(re.sub(r"[^a-z0-9]|pt(?=\d)", "", code.lower()))


def is_promo_set(card_set: CatalogueSet) -> bool:
    return "Promo" in card_set.name_en


def is_reprint_set(card_set: CatalogueSet) -> bool:
    """Its cards bear the number of their original print, which the catalogue lacks."""
    return card_set.name_en.endswith("Classic Collection")


def derive_names(card_set: CatalogueSet, series_names: set[str]) -> Iterator[str]:
    prefixes = {*series_names, *list_series_codes(card_set)}
    for name in {card_set.name_fr, card_set.name_en}:
        unprefixed_name = re.sub(r"^EX | Base Set$", "", name)
        yield unprefixed_name
        yield from (f"{prefix} {unprefixed_name}" for prefix in prefixes)
    if is_promo_set(card_set) and card_set.id == f"{card_set.series_id}p":
        yield from (f"{prefix} promo" for prefix in prefixes)
    if card_set.name_en.replace("& ", "") in {name.replace("& ", "") for name in series_names}:
        yield from (f"{prefix} base" for prefix in prefixes)


class SetIndex:
    def __init__(self, sets: Mapping[str, CatalogueSet]) -> None:
        self.sets = sets
        self.promo_set_ids = tuple(card_set.id for card_set in sets.values() if is_promo_set(card_set))
        self.subset_ids = self._group_subsets()
        self.ids_by_name = self._index_names()
        self.ids_by_code: dict[str, list[str]] = defaultdict(list)
        for card_set in sets.values():
            for code_key in set(map(build_code_key, list_set_codes(card_set))):
                self.ids_by_code[code_key].append(card_set.id)
        series_codes = {code for card_set in sets.values() for code in list_series_codes(card_set)}
        self.series_code_pattern = re.compile(
            rf"^({'|'.join(map(re.escape, sorted(series_codes)))})( ?\d+(\.\d)?[a-z]?)?\s+", re.IGNORECASE
        )

    def resolve_set(self, text: str) -> SetResolution:
        """Return the candidate sets, each followed by its galleries and other subsets."""
        if text in self.sets:
            return SetResolution(self._add_subsets([text]))
        if any(name in normalize_text(text) for name in MIXED_SET_NAMES):
            return SetResolution(tuple(self.sets), is_mixed=True, tags=(text,))
        if build_set_key(text) == "promo":
            return SetResolution(self.promo_set_ids, is_mixed=True)
        untagged_text, tags = split_tags(text)
        last_segment = SEGMENT_SEPARATOR_PATTERN.split(untagged_text, maxsplit=1)[-1]
        spellings = (text, untagged_text, last_segment, self.series_code_pattern.sub("", text))
        name_keys = [key for key in dict.fromkeys(map(build_set_key, spellings)) if key]
        if set_ids := next(filter(None, map(self.ids_by_name.get, name_keys)), None):
            # "5" in a Radiant Collection is RC5, and the catalogue has it beside the set's own card 5.
            return SetResolution(
                self._add_subsets(set_ids), is_approximate="radiant" in name_keys[0], tags=tags
            )
        if set_ids := self.ids_by_code.get(build_code_key(untagged_text)):
            return SetResolution(self._add_subsets(set_ids), tags=tags)
        if kit_ids := self._find_trainer_kits(text):
            return SetResolution(kit_ids)
        for key in name_keys:
            match = process.extractOne(
                key, self.ids_by_name.keys(), scorer=fuzz.ratio, score_cutoff=MIN_SIMILARITY
            )
            # "Base Set 2" resembles "Base Set", and shares card names with it.
            if match and re.findall(r"\d+", match[0]) == re.findall(r"\d+", key):
                set_ids = self.ids_by_name[match[0]]
                return SetResolution(self._add_subsets(set_ids), is_approximate=True, tags=tags)
        return SetResolution(tags=tags)

    def _find_trainer_kits(self, text: str) -> tuple[str, ...]:
        """The catalogue has a set per deck, which other apps merge: "XY Trainer Kit: Sylveon & Noivern"."""
        words = set(build_set_key(text).split())
        if "kit" not in words:
            return ()
        return tuple(
            card_set.id
            for card_set in self.sets.values()
            if card_set.series_id == TRAINER_KIT_SERIES_ID
            and any(
                set(build_set_key(name).split()) <= words for name in (card_set.name_fr, card_set.name_en)
            )
        )

    def _add_subsets(self, set_ids: list[str]) -> tuple[str, ...]:
        return tuple(
            dict.fromkeys([*set_ids, *(sub for set_id in set_ids for sub in self.subset_ids[set_id])])
        )

    def _group_subsets(self) -> dict[str, list[str]]:
        subset_ids: dict[str, list[str]] = {set_id: [] for set_id in self.sets}
        for subset in self.sets.values():
            if SUBSET_PATTERN.search(subset.name_en):
                parent_name = SUBSET_PATTERN.sub("", subset.name_en)
                for parent in self.sets.values():
                    if parent.name_en == parent_name or subset.id.startswith(f"{parent.id}-"):
                        subset_ids[parent.id].append(subset.id)
        return subset_ids

    def _index_names(self) -> dict[str, list[str]]:
        """A catalogue name hides a derived name with the same key, which hides an alias."""
        series_names: dict[str, set[str]] = defaultdict(set)
        for card_set in self.sets.values():
            series_names[card_set.series_id] |= {card_set.series_name_fr, card_set.series_name_en}
        levels: tuple[dict[str, list[str]], ...] = (defaultdict(list), defaultdict(list), defaultdict(list))
        for card_set in self.sets.values():
            name_groups = (
                SET_ALIASES.get(card_set.id, ()),
                derive_names(card_set, series_names[card_set.series_id]),
                (card_set.name_fr, card_set.name_en),
            )
            for level, names in zip(levels, name_groups, strict=True):
                for key in set(map(build_set_key, names)):
                    level[key].append(card_set.id)
        return {key: set_ids for level in levels for key, set_ids in level.items()}
