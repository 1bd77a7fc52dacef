import type { onboarding as french } from '../fr/onboarding';

export const onboarding: typeof french = {
  welcome: {
    overline: 'Arrivage',
    title: 'Know what’s in stock, and at what price.',
    example: '1.2 km away · 12 min',
    alerts: 'An alert as soon as a shelf fills up near you.',
    privacy: 'Your exact location never leaves your phone.',
    independence: 'Independent of the game’s publishers.',
    consent: 'By continuing, you accept these rules:',
    start: 'Get started',
    skip: 'I already have an account',
  },
  age: {
    overline: 'Your age',
    title: 'What year were you born?',
    message: 'We use it to adapt the app to your age. No other member sees it.',
    label: 'Year of birth',
    placeholder: 'YYYY',
    hint: 'Check it carefully: it can’t be changed later.',
    invalid: 'Enter your year of birth as four digits.',
    birthdayQuestion: 'Have you already had your birthday this year?',
    birthdayPassed: 'Yes',
    birthdayAhead: 'Not yet',
    birthdayRequired: 'Choose an answer to continue.',
    confirmTitle: 'Were you born in {{birthYear}}?',
    confirmMessage: 'It can’t be changed later.',
    correct: 'Edit',
  },
  refused: {
    title: 'Not quite yet',
    message:
      'Arrivage is for collectors aged 13 and over. No account was created, and your answer stays on this phone.',
  },
  minor: {
    title: 'Trades and messages are 18+',
    message: 'Restocks, alerts and the binder are all yours already.',
  },
  location: {
    overline: 'Your area',
    title: 'Where do you shop?',
    message: 'Your location is blurred on your phone before anything is sent.',
    postcodeOnlyMessage: 'Your postcode is enough to find the stores around you.',
    required: 'Set your area to continue.',
  },
  home: {
    usePosition: 'Use my location',
    orPostcode: 'or with a postcode',
    country: 'Country',
    postcode: 'Postcode',
    postcodeExample: 'For example {{postcode}}',
    place: 'Town',
    blurred: 'Area blurred to at least 500 m',
    fallback: 'Enter your postcode instead.',
    position: {
      denied: 'Location access denied',
      unavailable: 'Location not found',
      outside_coverage: 'Location outside the countries we cover',
    },
  },
  notifications: {
    overline: 'Your alerts',
    title: 'Get there before the shelf is empty.',
    nearby: 'In-store restocks within 10 km of your area.',
    online: 'Online sales: in stock, preorder, raffle or invitation only.',
    control: 'Distance, products, quiet hours: you set them all.',
    allow: 'Turn on notifications',
    later: 'Not now',
  },
  legal: {
    privacy: {
      title: 'Privacy',
      sections: {
        account: {
          heading: 'What we keep',
          body: 'Your email address or Apple ID, display name, year of birth, blurred area and settings, along with your binder, reports, offers and messages. This data is used only to run Arrivage: no advertising, no trackers, no selling it on.',
        },
        location: {
          heading: 'Your location',
          body: 'Your phone moves it to the centre of an area at least 500 m wide before sending it. Your exact location never leaves the phone, and a postcode can always replace it. The map comes from Apple or Google, who see the area on display.',
        },
        visibility: {
          heading: 'What others see',
          body: 'Your reports and prices are anonymous. For trading, adult members see your display name, your number of trades, a distance rounded to the kilometre, the cards you trade and the cards you want. Never your email, age or postcode.',
        },
        moderation: {
          heading: 'What moderators see',
          body: 'When content is reported for abuse, moderators see it with its author’s display name. For a message, they also see the two before it, and nothing else in the conversation. They are not told who reported it.',
        },
        photos: {
          heading: 'Your photos',
          body: 'A photo of cards is sent without its location, analysed, then deleted. The server doesn’t keep it.',
        },
        minors: {
          heading: 'If you are under 18',
          body: 'Arrivage is for ages 13 and over. Under 15, only the postcode is offered. Under 18, trading and messaging are turned off and no member can find you.',
        },
        rights: {
          heading: 'Your rights',
          body: 'From your profile, you can export your data or delete your account. Deletion erases your profile, binder, wants and messages; your reports remain, with no link to you. Our contact address is under Profile, About. You can also complain to the CNIL or to your country’s authority.',
        },
      },
    },
    terms: {
      title: 'Terms of use',
      sections: {
        independence: {
          heading: 'An independent app',
          body: 'Arrivage is not affiliated with or endorsed by Nintendo, Creatures, Game Freak, The Pokémon Company or the retailers it lists. Trademarks and card images belong to their owners.',
        },
        reports: {
          heading: 'Report what you see',
          body: 'Restocks and prices come from members. Report only what you have seen yourself. A shelf can empty fast: neither stock nor price is guaranteed.',
        },
        values: {
          heading: 'Values are indicative',
          body: 'A card’s value is a dated estimate taken from Cardmarket’s price guide. It is neither an offer to buy nor an appraisal.',
        },
        trades: {
          heading: 'Trade somewhere safe',
          body: 'Trades are for adults and are completed in person, in a verified store. Arrivage handles no payment and is not a party to the trade: check the cards on the spot. Counterfeits are forbidden.',
        },
        conduct: {
          heading: 'Respect others',
          body: 'Harassment, hate speech, scams and spam are not tolerated. You can block or report a member. Moderators can hide content and suspend an account. A suspended member sees the reason, can appeal by email, and can still download or delete their data. If they delete their account, an unreadable fingerprint of their address or Apple identifier is kept for a year to prevent a new sign-up.',
        },
      },
    },
  },
  errors: {
    postcode_not_found: 'We don’t know this postcode. Check the digits and the country.',
    position_not_covered:
      'Arrivage covers France, Belgium, Switzerland and Luxembourg. Enter a postcode.',
    under_minimum_age: 'Arrivage is for collectors aged 13 and over.',
    geolocation_not_allowed: 'Under 15, set your area with a postcode.',
    home_change_limit:
      'You have changed your area too often. Try again in {{retryAfterSeconds, duration}}.',
  },
};
