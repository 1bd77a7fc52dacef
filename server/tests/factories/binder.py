from arrivage.binder.models import BinderItem, WantItem


def build_binder_item(user, card, **fields):
    defaults = {"variant": "normal", "condition": "NM", "language": "fr", "grade": "", "quantity": 1}
    return BinderItem(user_id=user.id, card_id=card.id, **defaults | fields)


def build_want_item(user, card, **fields):
    return WantItem(user_id=user.id, card_id=card.id, **fields)


def build_item_change(card_id, quantity_delta=1, **fields):
    """The JSON of an `ItemChange`."""
    defaults = {"variant": "normal", "condition": "NM", "language": "fr"}
    return {"cardId": card_id, "quantityDelta": quantity_delta, **defaults | fields}
