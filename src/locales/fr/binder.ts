export const binder = {
  "title": "Classeur",
  "overline": "Ma collection",
  "actions": {
    "scan": "Scanner",
    "add": "Ajouter",
    "import": "Importer",
    "export": "Exporter en CSV",
    "search": "Chercher dans le classeur",
    "closeSearch": "Fermer la recherche",
    "sortAndFilter": "Trier et filtrer",
    "offerDuplicates": "Proposer mes doubles à l’échange"
  },
  "views": {
    "label": "Contenu du classeur",
    "owned": "Possédées",
    "wants": "Recherchées",
    "sets": "Séries",
    "withCount": "{{label}} · {{count, integer}}"
  },
  "value": {
    "owned": "Valeur indicative",
    "wants": "Coût indicatif",
    "coverage_one": "{{count, integer}} carte cotée sur {{total, integer}}",
    "coverage_other": "{{count, integer}} cartes cotées sur {{total, integer}}",
    "source": "Cardmarket, {{date}}",
    "unknown": "Pas de cote pour cette variante",
    "disclaimer": "La cote ne tient compte ni de la langue ni de l’état.",
    "history": "Évolution de la cote, de {{first}} à {{last}}",
    "noHistory": "L’historique s’enrichit chaque jour pour les cartes possédées ou recherchées.",
    "historyOffline": "L’historique s’affichera une fois le serveur joignable.",
    "ungraded": "Cote d’une carte non gradée"
  },
  "empty": {
    "ownedTitle": "Scannez ou importez vos premières cartes",
    "ownedMessage": "Une photo suffit pour une page entière, et votre collection peut venir d’une autre application.",
    "addByName": "Chercher une carte par son nom",
    "wantsTitle": "Aucune carte recherchée",
    "wantsMessage": "Ajoutez les cartes qui vous manquent pour les retrouver d’un coup d’œil.",
    "wantsAction": "Ajouter des recherches",
    "browseSets": "Parcourir les séries",
    "noResultsTitle": "Aucun résultat",
    "noResultsMessage": "Essayez un autre nom, un numéro ou moins de filtres.",
    "setsTitle": "Aucune série",
    "setsMessage": "Aucune série du catalogue ne correspond."
  },
  "sync": {
    "offlineMessage": "Vos modifications seront envoyées au retour du réseau.",
    "pending_one": "{{count}} modification en attente",
    "pending_other": "{{count}} modifications en attente",
    "failed_one": "{{count}} modification refusée",
    "failed_other": "{{count}} modifications refusées",
    "review": "Voir"
  },
  "filters": {
    "sort": "Trier par",
    "sortOrders": {
      "value": "Valeur",
      "recent": "Ajout récent",
      "name": "Nom",
      "set": "Série et numéro"
    },
    "only": "Seulement",
    "forTrade": "À l’échange",
    "duplicates": "En double",
    "unvalued": "Sans cote",
    "reset": "Réinitialiser",
    "resultCount_one": "{{count, integer}} résultat",
    "resultCount_other": "{{count, integer}} résultats",
    "apply": "Voir les cartes"
  },
  "tile": {
    "copyCount_one": "{{count, integer}} exemplaire",
    "copyCount_other": "{{count, integer}} exemplaires",
    "maxPrice": "Max {{price, money}}",
    "missing": "Manquante",
    "wanted": "Recherchée"
  },
  "search": {
    "label": "Nom, série ou numéro",
    "pickerTitle": "Choisir une carte",
    "suggestions": "Suggestions",
    "promptTitle": "Quelle carte cherchez-vous ?",
    "promptMessage": "Saisissez son nom en français ou en anglais, sa série ou son numéro, comme 199/165.",
    "emptyTitle": "Aucune carte trouvée",
    "emptyMessage": "Vérifiez l’orthographe, ou essayez le numéro imprimé en bas de la carte.",
    "unreachable": "Catalogue injoignable",
    "localMessage": "Recherche limitée à vos cartes et aux séries déjà ouvertes."
  },
  "attributes": {
    "variant": "Variante",
    "condition": "État",
    "language": "Langue",
    "grade": "Gradation (facultatif)",
    "gradePlaceholder": "PSA 10, PCA 9,5…",
    "quantity": "Quantité"
  },
  "conditions": {
    "NM": "Near Mint",
    "EX": "Excellent",
    "GD": "Good",
    "PL": "Played",
    "PO": "Poor"
  },
  "conditionHints": {
    "NM": "comme neuve",
    "EX": "légères traces d’usure",
    "GD": "usure visible",
    "PL": "usure marquée",
    "PO": "abîmée"
  },
  "languages": {
    "fr": "Français",
    "en": "Anglais",
    "de": "Allemand",
    "es": "Espagnol",
    "it": "Italien",
    "pt": "Portugais",
    "other": "Autre"
  },
  "languageCodes": {
    "fr": "FR",
    "en": "EN",
    "de": "DE",
    "es": "ES",
    "it": "IT",
    "pt": "PT",
    "other": "Autre"
  },
  "add": {
    "title": "Ajouter des cartes",
    "target": "Destination",
    "toBinder": "Au classeur",
    "toWants": "Aux recherches",
    "defaultsTitle": "État et langue des ajouts",
    "defaultsLabel": "Ajouter en {{attributes}}",
    "addCard": "Ajouter {{name}}",
    "wantCard": "Rechercher {{name}}",
    "unwantCard": "Ne plus rechercher {{name}}",
    "owned": "×{{count, integer}} au classeur",
    "variantCount_one": "{{count}} variante",
    "variantCount_other": "{{count}} variantes",
    "submit": "Ajouter au classeur",
    "openCard": "Voir la fiche"
  },
  "card": {
    "title": "Carte",
    "illustrator": "Illustration : {{name}}",
    "openSet": "Voir la série",
    "copies": "Mes exemplaires",
    "noCopies": "Vous ne possédez pas encore cette carte.",
    "addCopy": "Ajouter un exemplaire",
    "editCopy": "Modifier l’exemplaire",
    "editCopyLabel": "Modifier : {{copy}}",
    "editedCount": "Exemplaires à modifier",
    "removeCopies": "Retirer du classeur"
  },
  "want": {
    "title": "Ma recherche",
    "switch": "Je recherche cette carte",
    "terms": "Prix maximum et langue",
    "maxPrice": "Prix maximum (facultatif)",
    "noMaxPrice": "Sans prix maximum",
    "anyLanguage": "Toutes les langues"
  },
  "set": {
    "title": "Série",
    "started": "Mes séries",
    "others": "Autres séries",
    "all": "Toutes les séries",
    "completion": "Progression de {{name}}",
    "progress_one": "{{count, integer}} carte sur {{total, integer}}",
    "progress_other": "{{count, integer}} cartes sur {{total, integer}}",
    "released": "Sortie le {{date}}",
    "missing": "Manquantes",
    "ownedValue": "Valeur",
    "cost": "Pour compléter",
    "complete": "Série complète",
    "costNote": "Coût indicatif : {{coverage}}",
    "filter": "Cartes affichées",
    "allCards": "Toutes",
    "wantMissing_one": "Rechercher la carte manquante",
    "wantMissing_other": "Rechercher les {{count}} manquantes",
    "offerDuplicates_one": "Proposer mon double à l’échange",
    "offerDuplicates_other": "Proposer mes {{count}} doubles à l’échange",
    "noneOwned": "Aucune carte de cette série",
    "noneOwnedMessage": "Touchez + sur une carte pour l’ajouter."
  },
  "toasts": {
    "added": "Ajout : {{name}} ({{copy}})",
    "removed": "Retiré du classeur : {{name}}",
    "wanted_one": "{{count}} carte ajoutée à vos recherches",
    "wanted_other": "{{count}} cartes ajoutées à vos recherches",
    "unwanted": "Retiré des recherches : {{name}}",
    "offered_one": "{{count}} double proposé. Vous gardez un exemplaire.",
    "offered_other": "{{count}} doubles proposés. Vous gardez un exemplaire de chaque carte.",
    "noDuplicates": "Vous n’avez aucun double à proposer."
  },
  "outbox": {
    "items_one": "Classeur · {{count}} carte",
    "items_other": "Classeur · {{count}} cartes",
    "wants_one": "Recherches · {{count}} carte",
    "wants_other": "Recherches · {{count}} cartes"
  },
  "errors": {
    "binder_card_unknown": "Cette carte ne figure pas dans le catalogue.",
    "binder_quantity_limit": "Le classeur accepte au plus {{maxQuantity, integer}} exemplaires identiques."
  }
};
