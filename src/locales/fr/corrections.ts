export const corrections = {
  "overline": "Contributions",
  "list": {
    "title": "Mes corrections",
    "empty": "Aucune correction",
    "emptyMessage": "Une adresse erronée, un magasin ou un produit absent ? Vos suggestions et leur suivi apparaîtront ici.",
    "add": "Faire une proposition",
    "reason": "Motif : {{reason}}",
    "openOutbox": "Voir les envois en attente"
  },
  "statuses": {
    "pending": "En cours d’examen",
    "approved": "Acceptée",
    "rejected": "Refusée"
  },
  "targets": {
    "store": "Magasin",
    "product": "Produit",
    "report": "Arrivage"
  },
  "creations": {
    "store": "Nouveau magasin",
    "product": "Nouveau produit"
  },
  "fields": {
    "name": "Nom",
    "address": "Adresse",
    "kind": "Type de magasin",
    "url": "Lien",
    "status": "Ouverture",
    "type": "Type de produit",
    "rrp_eur": "Prix conseillé",
    "ean": "Code-barres",
    "level": "Quantité",
    "purchase_mode": "Mode d’achat",
    "validity": "Signalement erroné",
    "creation": "Ajout"
  },
  "storeStatuses": {
    "active": "Ouvert",
    "closed": "Fermé définitivement"
  },
  "form": {
    "title": "Suggérer une correction",
    "field": "Que faut-il corriger ?",
    "current": "Actuellement",
    "proposed": "Votre correction",
    "explanation": "Qu’est-ce qui ne va pas ?",
    "review": "Un modérateur vérifie chaque suggestion avant sa publication.",
    "submit": "Envoyer la suggestion",
    "sent": "Merci ! Un modérateur va l’examiner.",
    "queued": "Suggestion enregistrée. Elle partira dès le retour du réseau.",
    "track": "Suivre",
    "required": "Ce champ est obligatoire.",
    "choiceRequired": "Choisissez une option.",
    "discardTitle": "Abandonner cette suggestion ?",
    "discardMessage": "Votre saisie sera perdue.",
    "discard": "Abandonner",
    "keep": "Continuer la saisie"
  },
  "newStore": {
    "title": "Proposer un magasin",
    "identity": "Le magasin",
    "location": "Où le trouver",
    "country": "Pays",
    "street": "Numéro et rue",
    "postcode": "Code postal",
    "town": "Commune",
    "site": "Site internet",
    "optionalSite": "Site internet (facultatif)"
  },
  "newProduct": {
    "title": "Proposer un produit",
    "identity": "Le produit",
    "details": "Si vous les connaissez",
    "set": "Extension",
    "eanHint": "Les 12 ou 13 chiffres au dos de la boîte."
  },
  "errors": {
    "invalid_correction_value": "Cette valeur n’est pas acceptée. Vérifiez votre saisie.",
    "invalid_link": "Saisissez une adresse en https, par exemple www.boutique.fr.",
    "invalid_ean": "Ce code-barres n’est pas valide. Vérifiez ses chiffres.",
    "correction_unchanged": "C’est déjà la valeur actuelle.",
    "correction_decided": "Cette correction a déjà été traitée.",
    "product_exists": "Un produit porte déjà ce nom dans le catalogue.",
    "store_link_required": "Un lien est nécessaire pour une boutique en ligne ou pour le vérifier.",
    "store_address_required": "Indiquez la rue et le code postal du magasin.",
    "online_store_mismatch": "Ce changement ne s’applique pas à ce type de magasin."
  }
};
