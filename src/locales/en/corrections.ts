import type { corrections as french } from '../fr/corrections';

export const corrections: typeof french = {
  "overline": "Contributions",
  "list": {
    "title": "My corrections",
    "empty": "No corrections yet",
    "emptyMessage": "A wrong address, or a missing store or product? Your suggestions and their status will appear here.",
    "add": "Make a suggestion",
    "reason": "Reason: {{reason}}",
    "openOutbox": "View pending items"
  },
  "statuses": {
    "pending": "In review",
    "approved": "Approved",
    "rejected": "Declined"
  },
  "targets": {
    "store": "Store",
    "product": "Product",
    "report": "Restock"
  },
  "creations": {
    "store": "New store",
    "product": "New product"
  },
  "fields": {
    "name": "Name",
    "address": "Address",
    "kind": "Kind of store",
    "url": "Link",
    "status": "Open or closed",
    "type": "Product type",
    "rrp_eur": "Recommended price",
    "ean": "Barcode",
    "level": "Quantity",
    "purchase_mode": "Purchase mode",
    "validity": "False report",
    "creation": "Addition"
  },
  "storeStatuses": {
    "active": "Open",
    "closed": "Permanently closed"
  },
  "form": {
    "title": "Suggest a correction",
    "field": "What needs correcting?",
    "current": "Currently",
    "proposed": "Your correction",
    "explanation": "What is wrong?",
    "review": "A moderator checks every suggestion before it is published.",
    "submit": "Send suggestion",
    "sent": "Thank you! A moderator will review it.",
    "queued": "Suggestion saved. It will be sent when the network is back.",
    "track": "Track",
    "required": "This field is required.",
    "choiceRequired": "Choose an option.",
    "discardTitle": "Discard this suggestion?",
    "discardMessage": "What you entered will be lost.",
    "discard": "Discard",
    "keep": "Keep editing"
  },
  "newStore": {
    "title": "Suggest a store",
    "identity": "The store",
    "location": "Where to find it",
    "country": "Country",
    "street": "Street and number",
    "postcode": "Postcode",
    "town": "Town",
    "site": "Website",
    "optionalSite": "Website (optional)"
  },
  "newProduct": {
    "title": "Suggest a product",
    "identity": "The product",
    "details": "If you know them",
    "set": "Set",
    "eanHint": "The 12 or 13 digits on the back of the box."
  },
  "errors": {
    "invalid_correction_value": "This value is not accepted. Check what you entered.",
    "invalid_link": "Enter an https address, such as www.shop.fr.",
    "invalid_ean": "This barcode is not valid. Check its digits.",
    "correction_unchanged": "That is already the current value.",
    "correction_decided": "This correction has already been decided.",
    "product_exists": "The catalogue already has a product with this name.",
    "store_link_required": "A link is required for an online store, or to verify it.",
    "store_address_required": "Enter the store’s street and postcode.",
    "online_store_mismatch": "This change does not apply to this kind of store."
  }
};
