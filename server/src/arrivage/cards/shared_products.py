"""Decides which card a Cardmarket product belongs to when TCGdex gives it to several."""

import re
from collections import Counter, defaultdict
from collections.abc import Sequence
from typing import NamedTuple

from arrivage.core.schemas import ApiModel
from arrivage.core.text import normalize_text

# The level and attacks of "Palkia [G] Lv.78 [Splashing Turn | Pearl Breath]".
NAME_DETAILS_PATTERN = re.compile(r" Lv\.\d+| \[[^\]]{3,}\]$")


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


def find_product_owners(claims: Sequence[ProductClaim], product_list: ProductList) -> dict[int, str]:
    """Return the card id of each product whose card is established.

    A shared product goes to the only claimant that has its name and whose set is mostly in its expansion.
    """
    products = {product.id_product: product for product in product_list.products}
    claims_by_product = defaultdict(list)
    expansion_counts: dict[str, Counter[int]] = defaultdict(Counter)
    for claim in claims:
        claims_by_product[claim.cardmarket_id].append(claim)
        if product := products.get(claim.cardmarket_id):
            expansion_counts[claim.set_id][product.id_expansion] += 1

    def is_confirmed(claim: ProductClaim) -> bool:
        product = products.get(claim.cardmarket_id)
        if product is None:
            return False
        counts = expansion_counts[claim.set_id]
        is_in_set_expansion = counts[product.id_expansion] > counts.total() / 2
        product_name = NAME_DETAILS_PATTERN.sub("", product.name)
        return is_in_set_expansion and normalize_text(product_name) == normalize_text(claim.name_en)

    owners = {}
    for product_id, product_claims in claims_by_product.items():
        candidates = list(filter(is_confirmed, product_claims)) if len(product_claims) > 1 else product_claims
        if len(candidates) == 1:
            owners[product_id] = candidates[0].card_id
    return owners
