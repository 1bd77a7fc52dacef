from arrivage.cards.service import list_card_summaries
from arrivage.core.resources import Resources
from arrivage.core.unit_of_work import open_unit_of_work
from arrivage.scans.recognition.recognizer import CONFIDENCE_THRESHOLD, RecognizedCard
from arrivage.scans.schemas import PhotoPoint, Scan, ScannedCard


async def build_scan(resources: Resources, results: list[RecognizedCard]) -> Scan:
    """Join recognition results with the catalogue and its current values."""
    card_ids = [card_id for result in results for card_id in (result.card_id, *result.alternative_ids)]
    async with open_unit_of_work(resources) as work:
        summaries = {summary.id: summary for summary in await list_card_summaries(work, card_ids)}
    return Scan(
        cards=[
            ScannedCard(
                card_id=card.id,
                confidence=result.confidence,
                needs_check=result.confidence < CONFIDENCE_THRESHOLD,
                indicative_price_eur=card.variants[0].value_eur,
                price_date=card.variants[0].value_date,
                outline=[PhotoPoint(x=x, y=y) for x, y in result.outline],
                card=card,
                alternatives=[
                    summaries[card_id] for card_id in result.alternative_ids if card_id in summaries
                ],
            )
            for result in results
            if (card := summaries.get(result.card_id))
        ]
    )
