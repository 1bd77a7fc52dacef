import type { binder as french } from '../fr/binder';

export const binder: typeof french = {
  "title": "Binder",
  "overline": "My collection",
  "actions": {
    "scan": "Scan",
    "add": "Add",
    "import": "Import",
    "export": "Export as CSV",
    "search": "Search the binder",
    "closeSearch": "Close search",
    "sortAndFilter": "Sort and filter",
    "offerDuplicates": "Offer my duplicates for trade"
  },
  "views": {
    "label": "Binder contents",
    "owned": "Owned",
    "wants": "Wants",
    "sets": "Sets",
    "withCount": "{{label}} · {{count, integer}}"
  },
  "value": {
    "owned": "Indicative value",
    "wants": "Indicative cost",
    "coverage_one": "{{count, integer}} of {{total, integer}} priced",
    "coverage_other": "{{count, integer}} of {{total, integer}} cards priced",
    "source": "Cardmarket, {{date}}",
    "unknown": "No value for this variant",
    "disclaimer": "The value does not depend on language or condition.",
    "history": "Value history, from {{first}} to {{last}}",
    "noHistory": "The history grows every day for owned and wanted cards.",
    "historyOffline": "The history will appear once the server can be reached.",
    "ungraded": "Value of an ungraded card"
  },
  "empty": {
    "ownedTitle": "Scan or import your first cards",
    "ownedMessage": "One photo covers a whole page, and your collection can come from another app.",
    "addByName": "Search for a card by name",
    "wantsTitle": "No wanted cards",
    "wantsMessage": "Add the cards you are missing to see them at a glance.",
    "wantsAction": "Add wants",
    "browseSets": "Browse sets",
    "noResultsTitle": "No results",
    "noResultsMessage": "Try another name, a number or fewer filters.",
    "setsTitle": "No sets",
    "setsMessage": "No set in the catalogue matches."
  },
  "sync": {
    "offlineMessage": "Your changes will be sent when you are back online.",
    "pending_one": "{{count}} change pending",
    "pending_other": "{{count}} changes pending",
    "failed_one": "{{count}} change refused",
    "failed_other": "{{count}} changes refused",
    "review": "Review"
  },
  "filters": {
    "sort": "Sort by",
    "sortOrders": {
      "value": "Value",
      "recent": "Recently added",
      "name": "Name",
      "set": "Set and number"
    },
    "only": "Only",
    "forTrade": "For trade",
    "duplicates": "Duplicates",
    "unvalued": "No value",
    "reset": "Reset",
    "resultCount_one": "{{count, integer}} result",
    "resultCount_other": "{{count, integer}} results",
    "apply": "Show cards"
  },
  "tile": {
    "copyCount_one": "{{count, integer}} copy",
    "copyCount_other": "{{count, integer}} copies",
    "maxPrice": "Max {{price, money}}",
    "missing": "Missing",
    "wanted": "Wanted"
  },
  "search": {
    "label": "Name, set or number",
    "pickerTitle": "Choose a card",
    "suggestions": "Suggestions",
    "promptTitle": "Which card are you looking for?",
    "promptMessage": "Type its French or English name, its set or its number, such as 199/165.",
    "emptyTitle": "No card found",
    "emptyMessage": "Check the spelling, or try the number printed at the bottom of the card.",
    "unreachable": "Catalogue unreachable",
    "localMessage": "Only your cards and the sets you have opened are searched."
  },
  "attributes": {
    "variant": "Variant",
    "condition": "Condition",
    "language": "Language",
    "grade": "Grade (optional)",
    "gradePlaceholder": "PSA 10, CGC 9.5…",
    "quantity": "Quantity"
  },
  "conditions": {
    "NM": "Near Mint",
    "EX": "Excellent",
    "GD": "Good",
    "PL": "Played",
    "PO": "Poor"
  },
  "conditionHints": {
    "NM": "like new",
    "EX": "slight wear",
    "GD": "visible wear",
    "PL": "heavy wear",
    "PO": "damaged"
  },
  "languages": {
    "fr": "French",
    "en": "English",
    "de": "German",
    "es": "Spanish",
    "it": "Italian",
    "pt": "Portuguese",
    "other": "Other"
  },
  "languageCodes": {
    "fr": "FR",
    "en": "EN",
    "de": "DE",
    "es": "ES",
    "it": "IT",
    "pt": "PT",
    "other": "Other"
  },
  "add": {
    "title": "Add cards",
    "target": "Destination",
    "toBinder": "To binder",
    "toWants": "To wants",
    "defaultsTitle": "Condition and language of new cards",
    "defaultsLabel": "Add as {{attributes}}",
    "addCard": "Add {{name}}",
    "wantCard": "Want {{name}}",
    "unwantCard": "Stop wanting {{name}}",
    "owned": "×{{count, integer}} in binder",
    "variantCount_one": "{{count}} variant",
    "variantCount_other": "{{count}} variants",
    "submit": "Add to binder",
    "openCard": "View card"
  },
  "card": {
    "title": "Card",
    "illustrator": "Illustrated by {{name}}",
    "openSet": "View set",
    "copies": "My copies",
    "noCopies": "You do not own this card yet.",
    "addCopy": "Add a copy",
    "editCopy": "Edit copy",
    "editCopyLabel": "Edit: {{copy}}",
    "editedCount": "Copies to change",
    "removeCopies": "Remove from binder"
  },
  "want": {
    "title": "My want",
    "switch": "I want this card",
    "terms": "Maximum price and language",
    "maxPrice": "Maximum price (optional)",
    "noMaxPrice": "No maximum price",
    "anyLanguage": "Any language"
  },
  "set": {
    "title": "Set",
    "started": "My sets",
    "others": "Other sets",
    "all": "All sets",
    "completion": "Completion of {{name}}",
    "progress_one": "{{count, integer}} of {{total, integer}} cards",
    "progress_other": "{{count, integer}} of {{total, integer}} cards",
    "released": "Released {{date}}",
    "missing": "Missing",
    "ownedValue": "Value",
    "cost": "To complete",
    "complete": "Set complete",
    "costNote": "Indicative cost: {{coverage}}",
    "filter": "Cards shown",
    "allCards": "All",
    "wantMissing_one": "Want the missing card",
    "wantMissing_other": "Want the {{count}} missing cards",
    "offerDuplicates_one": "Offer my duplicate for trade",
    "offerDuplicates_other": "Offer my {{count}} duplicates for trade",
    "noneOwned": "No card from this set yet",
    "noneOwnedMessage": "Tap + on a card to add it."
  },
  "toasts": {
    "added": "Added {{name}} ({{copy}})",
    "removed": "Removed {{name}} from your binder",
    "wanted_one": "{{count}} card added to your wants",
    "wanted_other": "{{count}} cards added to your wants",
    "unwanted": "Removed {{name}} from your wants",
    "offered_one": "{{count}} duplicate offered. You keep one copy.",
    "offered_other": "{{count}} duplicates offered. You keep one copy of each card.",
    "noDuplicates": "You have no duplicates to offer."
  },
  "outbox": {
    "items_one": "Binder · {{count}} card",
    "items_other": "Binder · {{count}} cards",
    "wants_one": "Wants · {{count}} card",
    "wants_other": "Wants · {{count}} cards"
  },
  "errors": {
    "binder_card_unknown": "This card is not in the catalogue.",
    "binder_quantity_limit": "The binder holds at most {{maxQuantity, integer}} identical copies."
  }
};
