"""TCGdex and Cardmarket documents, served over HTTP or written as dumps."""

import gzip
import io
import json
from collections import Counter

from PIL import Image
from starlette.responses import Response


def build_source_variant(finish="normal", product_id=None, **qualifiers):
    third_party = {"thirdParty": {"cardmarket": product_id}} if product_id else {}
    return {"type": finish, "size": "standard", **third_party, **qualifiers}


def build_webp(width=600, height=825):
    buffer = io.BytesIO()
    Image.new("RGB", (width, height), "teal").save(buffer, "WEBP", method=0)
    return buffer.getvalue()


class CardSources:
    """An ASGI app with the endpoints of TCGdex, its asset host and Cardmarket's downloads."""

    def __init__(self):
        self.base_url = ""
        self.sets = {"fr": {}, "en": {}}
        self.cards = {"fr": {}, "en": {}}
        self.files = {}
        self.failure_counts = Counter()
        self.requested_paths = []
        self.publish_products({})

    def add_set(self, set_id, series_id="sv", languages=("fr", "en")):
        for language in languages:
            self.sets[language][set_id] = {
                "id": set_id,
                "name": f"Set {language}",
                "serie": {"id": series_id, "name": f"Series {language}"},
                "releaseDate": "2023-09-22",
                "cardCount": {"official": 165, "total": 0},
                "abbreviation": {"official": "MEW"},
                "cards": [],
            }

    def add_card(self, set_id, number, variants=None, names=None, **fields):
        card_id = f"{set_id}-{number}"
        for language, name in (names or {"fr": "Dracaufeu", "en": "Charizard"}).items():
            self.cards[language][card_id] = {
                "id": card_id,
                "localId": number,
                "name": name,
                "set": {"id": set_id},
                "image": f"{self.base_url}/assets/{language}/{card_id}",
                "variants_detailed": variants or [build_source_variant()],
                **fields,
            }
            if source_set := self.sets[language].get(set_id):
                source_set["cards"].append({"id": card_id})
                source_set["cardCount"]["total"] += 1

    def publish_guide(self, prices_by_product, day=1):
        guide = {
            "version": 1,
            "createdAt": f"2027-01-{day:02}T00:42:41+0100",
            "priceGuides": [{"idProduct": key, **prices} for key, prices in prices_by_product.items()],
        }
        self.files["priceGuide/price_guide_6.json"] = json.dumps(guide).encode()

    def publish_products(self, descriptions):
        """`descriptions` maps a product id to its name and expansion id."""
        products = [
            {"idProduct": product_id, "name": name, "idExpansion": expansion_id}
            for product_id, (name, expansion_id) in descriptions.items()
        ]
        self.files["productList/products_singles_6.json"] = json.dumps({"products": products}).encode()

    def write_dumps(self, directory):
        contents = {
            "cardmarket/price_guide_6.json": self.files.get("priceGuide/price_guide_6.json", b""),
            "cardmarket/products_singles_6.json": self.files["productList/products_singles_6.json"],
        }
        for kind, documents in (("sets", self.sets), ("cards", self.cards)):
            for language in documents:
                lines = "\n".join(map(json.dumps, documents[language].values()))
                contents[f"tcgdex/{kind}_{language}.jsonl"] = lines.encode()
        for name, content in contents.items():
            (directory / name).parent.mkdir(exist_ok=True)
            (directory / f"{name}.gz").write_bytes(gzip.compress(content))
        return directory

    def find_document(self, path):
        match path.split("/"):
            case [language, "sets"]:
                return list(self.sets[language].values())
            case [language, "sets", set_id]:
                return self.sets[language].get(set_id)
            case [language, "cards", card_id]:
                return self.cards[language].get(card_id)
            case [language, "series", series_id]:
                sets = [item for item in self.sets[language].values() if item["serie"]["id"] == series_id]
                return {"id": series_id, "name": series_id, "sets": sets}
        return None

    async def __call__(self, scope, receive, send):
        if scope["type"] != "http":
            return
        path = scope["path"].removeprefix("/")
        self.requested_paths.append(path)
        document = self.find_document(path)
        content = self.files.get(path) if document is None else json.dumps(document)
        if self.failure_counts[path]:
            self.failure_counts[path] -= 1
            response = Response(status_code=503)
        else:
            response = Response(content, status_code=404 if content is None else 200)
        await response(scope, receive, send)
