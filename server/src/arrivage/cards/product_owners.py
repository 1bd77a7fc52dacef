"""Decides which card a Cardmarket product describes: TCGdex can give it to several, or to a wrong one."""

import re
from collections import Counter, defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from arrivage.core.schemas import ApiModel
from arrivage.core.text import normalize_text

# The level and attacks of "Palkia [G] Lv.78 [Splashing Turn | Pearl Breath]", and the optional
# prefix of "Basic Fire Energy".
NAME_DETAILS_PATTERN = re.compile(r"^Basic | Lv\.\d+| \[[^\]]{3,}\]$")


class Product(ApiModel):
    id_product: int
    name: str
    id_expansion: int


class ProductList(ApiModel):
    products: list[Product]


class ProductClaim(NamedTuple):
    cardmarket_id: int
    card_id: str
    set_id: str
    name_en: str


def normalize_name(name: str) -> str:
    return normalize_text(NAME_DETAILS_PATTERN.sub("", name))


def find_product_owners(claims: Sequence[ProductClaim], product_list: ProductList) -> dict[int, str]:
    """Return the card id of each product whose card is established.

    A shared product goes to the only claimant that has its name and whose set is mostly in its expansion.
    Any other goes to its claimant, unless it has the name of another card of its expansion.
    """
    products = {product.id_product: product for product in product_list.products}
    claims_by_product = defaultdict(list)
    expansion_counts: dict[str, Counter[int]] = defaultdict(Counter)
    card_names_by_expansion = defaultdict(set)
    for claim in claims:
        claims_by_product[claim.cardmarket_id].append(claim)
        if product := products.get(claim.cardmarket_id):
            expansion_counts[claim.set_id][product.id_expansion] += 1
            card_names_by_expansion[product.id_expansion].add(normalize_name(claim.name_en))

    def is_owner(claim: ProductClaim, is_shared: bool) -> bool:
        product = products.get(claim.cardmarket_id)
        if product is None:
            return not is_shared
        product_name = normalize_name(product.name)
        has_same_name = product_name == normalize_name(claim.name_en)
        if is_shared:
            counts = expansion_counts[claim.set_id]
            return has_same_name and counts[product.id_expansion] > counts.total() / 2
        # Another name alone proves nothing: the sources spell hundreds of cards differently.
        return has_same_name or product_name not in card_names_by_expansion[product.id_expansion]

    owners = {}
    for product_id, product_claims in claims_by_product.items():
        candidates = [claim for claim in product_claims if is_owner(claim, len(product_claims) > 1)]
        if len(candidates) == 1:
            owners[product_id] = candidates[0].card_id
    return owners
