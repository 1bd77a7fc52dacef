export const onboarding = {
  welcome: {
    overline: 'Arrivage',
    title: 'Sachez où ça arrive, et à quel prix.',
    example: 'À 1,2 km · 12 min',
    alerts: 'Une alerte dès qu’un rayon se remplit près de chez vous.',
    privacy: 'Votre position exacte ne quitte jamais votre téléphone.',
    independence: 'Application indépendante, sans lien avec les éditeurs du jeu.',
    consent: 'En continuant, vous acceptez ces règles :',
    start: 'Commencer',
    skip: 'J’ai déjà un compte',
  },
  age: {
    overline: 'Votre âge',
    title: 'Quelle est votre année de naissance ?',
    message: 'Elle sert à adapter l’application à votre âge. Aucun autre membre ne la voit.',
    label: 'Année de naissance',
    placeholder: 'AAAA',
    hint: 'Vérifiez-la bien : elle ne pourra plus être modifiée.',
    invalid: 'Saisissez votre année de naissance sur quatre chiffres.',
    birthdayQuestion: 'Votre anniversaire est-il déjà passé cette année ?',
    birthdayPassed: 'Oui',
    birthdayAhead: 'Pas encore',
    birthdayRequired: 'Choisissez une réponse pour continuer.',
    confirmTitle: 'Votre année de naissance est bien {{birthYear}} ?',
    confirmMessage: 'Elle ne pourra plus être modifiée.',
    correct: 'Corriger',
  },
  refused: {
    title: 'Encore un peu de patience',
    message:
      'Arrivage est réservé aux collectionneurs de 13 ans et plus. Aucun compte n’a été créé et votre réponse reste sur ce téléphone.',
  },
  minor: {
    title: 'Échanges et messages dès 18 ans',
    message: 'Les arrivages, les alertes et le classeur sont à vous dès maintenant.',
  },
  location: {
    overline: 'Votre zone',
    title: 'Où cherchez-vous ?',
    message: 'Votre position est floutée sur votre téléphone, avant tout envoi.',
    postcodeOnlyMessage: 'Votre code postal suffit pour trouver les magasins autour de chez vous.',
    required: 'Indiquez votre zone pour continuer.',
  },
  home: {
    usePosition: 'Utiliser ma position',
    orPostcode: 'ou avec un code postal',
    country: 'Pays',
    postcode: 'Code postal',
    postcodeExample: 'Par exemple {{postcode}}',
    place: 'Commune',
    blurred: 'Zone floutée d’au moins 500 m',
    fallback: 'Saisissez plutôt votre code postal.',
    position: {
      denied: 'Localisation refusée',
      unavailable: 'Position introuvable',
      outside_coverage: 'Position hors des pays couverts',
    },
  },
  notifications: {
    overline: 'Vos alertes',
    title: 'Arrivez avant que le rayon ne se vide.',
    nearby: 'Les arrivages en magasin, à moins de 10 km de votre zone.',
    online: 'Les ventes en ligne : stock, précommande, tirage au sort ou invitation.',
    control: 'Distance, produits, heures calmes : vous réglez tout.',
    allow: 'Activer les notifications',
    later: 'Plus tard',
  },
  legal: {
    privacy: {
      title: 'Confidentialité',
      sections: {
        account: {
          heading: 'Ce que nous conservons',
          body: 'Votre adresse e-mail ou votre identifiant Apple, votre pseudo, votre année de naissance, votre zone floutée et vos réglages, ainsi que votre classeur, vos signalements, vos offres et vos messages. Ces données servent uniquement à faire fonctionner Arrivage : ni publicité, ni traceur, ni revente.',
        },
        location: {
          heading: 'Votre position',
          body: 'Votre téléphone la ramène au centre d’une zone d’au moins 500 m de côté avant de l’envoyer. Votre position exacte ne le quitte jamais, et un code postal peut toujours la remplacer. Le fond de carte vient d’Apple ou de Google, qui voient la zone affichée.',
        },
        visibility: {
          heading: 'Ce que voient les autres',
          body: 'Vos signalements et vos prix sont anonymes. Pour les échanges, les membres majeurs voient votre pseudo, votre nombre d’échanges, une distance arrondie au kilomètre, vos cartes à échanger et celles que vous recherchez. Jamais votre e-mail, votre âge ni votre code postal.',
        },
        moderation: {
          heading: 'Ce que voit la modération',
          body: 'Quand un abus est signalé, la modération voit le contenu et le pseudo de son auteur. Pour un message, elle voit aussi les deux précédents, et rien d’autre de la conversation. Elle ne sait pas qui l’a signalé.',
        },
        photos: {
          heading: 'Vos photos',
          body: 'Une photo de cartes est envoyée sans sa position, analysée, puis oubliée. Le serveur ne la conserve pas.',
        },
        minors: {
          heading: 'Si vous avez moins de 18 ans',
          body: 'Arrivage est accessible dès 13 ans. Avant 15 ans, seul le code postal est proposé. Avant 18 ans, les échanges et la messagerie sont désactivés et aucun membre ne peut vous trouver.',
        },
        rights: {
          heading: 'Vos droits',
          body: 'Depuis votre profil, vous pouvez exporter vos données ou supprimer votre compte. La suppression efface votre profil, votre classeur, vos recherches et vos messages ; vos signalements restent, sans lien avec vous. Notre adresse de contact figure dans Profil, À propos. Vous pouvez aussi saisir la CNIL ou l’autorité de votre pays.',
        },
      },
    },
    terms: {
      title: 'Conditions d’utilisation',
      sections: {
        independence: {
          heading: 'Une application indépendante',
          body: 'Arrivage n’est ni affiliée à Nintendo, Creatures, Game Freak ou The Pokémon Company, ni approuvée par ces sociétés ou par les enseignes citées. Les marques et les visuels des cartes appartiennent à leurs propriétaires.',
        },
        reports: {
          heading: 'Signalez ce que vous voyez',
          body: 'Les arrivages et les prix viennent des membres. Ne signalez que ce que vous avez constaté. Un rayon peut se vider vite : ni le stock ni le prix ne sont garantis.',
        },
        values: {
          heading: 'Des valeurs indicatives',
          body: 'La valeur d’une carte est une estimation datée, tirée du guide des prix de Cardmarket. Ce n’est ni une offre d’achat ni une expertise.',
        },
        trades: {
          heading: 'Échangez en lieu sûr',
          body: 'Les échanges sont réservés aux majeurs et se concluent en personne, dans un magasin vérifié. Arrivage ne gère aucun paiement et n’est pas partie à l’échange : examinez les cartes sur place. Les contrefaçons sont interdites.',
        },
        conduct: {
          heading: 'Respectez les autres',
          body: 'Le harcèlement, les propos haineux, les arnaques et le spam ne sont pas tolérés. Vous pouvez bloquer ou signaler un membre. La modération peut masquer un contenu et suspendre un compte. Un membre suspendu en voit le motif, peut le contester par e-mail, et peut toujours télécharger ou supprimer ses données. S’il supprime son compte, une empreinte illisible de son adresse ou de son identifiant Apple est gardée un an pour empêcher sa réinscription.',
        },
      },
    },
  },
  errors: {
    postcode_not_found: 'Ce code postal est inconnu. Vérifiez les chiffres et le pays.',
    position_not_covered:
      'Arrivage couvre la France, la Belgique, la Suisse et le Luxembourg. Saisissez un code postal.',
    under_minimum_age: 'Arrivage est réservé aux collectionneurs de 13 ans et plus.',
    geolocation_not_allowed: 'Avant 15 ans, indiquez votre zone avec un code postal.',
    home_change_limit:
      'Vous avez changé de zone trop souvent. Réessayez dans {{retryAfterSeconds, duration}}.',
  },
};
