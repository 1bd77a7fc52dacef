// Counts the commits of each row with React's Profiler.
import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/lib/date-format';
import { OfferScreen } from '@/screens/offer/offer-screen';
import { ProposeScreen } from '@/screens/propose/propose-screen';
import { tradesFeature } from '@/services/trades/trades-feature';
import { listRenderedRows } from '@/testing/profiled-touchable';
import { advanceTime, pressControl, renderSignedIn, typeText } from '@/testing/render-signed-in';
import { buildCollector, buildCopy, buildMessage, buildOffer } from '@/testing/trades';

import { TradesScreen } from './trades-screen';

let mockParams = {};

/** Each row renders one `name` component that is not memoized, so both commit together. */
function mockProfiledModule(path, name, getRowId) {
  const { profileComponent } = jest.requireActual('@/testing/profiled-touchable');
  return { [name]: profileComponent(jest.requireActual(path)[name], getRowId) };
}

jest.mock('@/components/avatar', () =>
  mockProfiledModule('@/components/avatar', 'Avatar', ({ name }) => name),
);
jest.mock('@/screens/offer/message-bubble', () =>
  mockProfiledModule('@/screens/offer/message-bubble', 'MessageBubble', ({ body }) => body),
);
jest.mock('@/components/cards/card-image', () =>
  mockProfiledModule('@/components/cards/card-image', 'CardImage', ({ card }) => card.id),
);
jest.mock('@/components/sheet', () => ({ Sheet: () => null }));
jest.mock('@/hooks/use-leave-confirmation');
jest.mock('expo-router', () => ({
  useLocalSearchParams: () => mockParams,
  useIsFocused: () => true,
}));

const [ALEX, CAMILLE, SACHA] = ['Alex', 'Camille', 'Sacha'].map((name, index) =>
  buildCollector(index + 1, name),
);

const listCommittedRows = (action) => listRenderedRows(/.+/, action);

function renderScreen(element, params, responses) {
  mockParams = params;
  return renderSignedIn(element, { responses, features: [tradesFeature] });
}

const buildPage = (items) => ({ items, nextCursor: null, totalCount: items.length });
const buildUpdateEvent = (offerId) => ({ type: 'offer:updated', offerId, status: 'accepted' });

describe('the offers list', () => {
  /** Only Alex's offer is recent enough for its age to be in minutes. */
  async function renderOffers() {
    const updatedAt = new Date(Date.now() - 90 * MINUTE_MS).toISOString();
    const offers = [
      buildOffer(ALEX),
      ...[CAMILLE, SACHA].map((collector) => buildOffer(collector, { updatedAt })),
    ];
    const responses = { '/offers': () => buildPage(structuredClone(offers)) };
    return { offers, ...(await renderScreen(<TradesScreen />, { view: 'offers' }, responses)) };
  }

  test('a message that moves its offer to the top renders only that offer', async () => {
    const { offers, receiveEvent } = await renderOffers();
    offers.unshift({ ...offers.pop(), unreadCount: 1 });
    const event = { type: 'message:new', message: buildMessage(SACHA.id, 1) };

    expect(await listCommittedRows(() => receiveEvent(event))).toEqual(['Sacha']);
  });

  test('an offer update renders only that offer', async () => {
    const { offers, receiveEvent } = await renderOffers();
    offers[1].status = 'accepted';
    const event = buildUpdateEvent(CAMILLE.id);

    expect(await listCommittedRows(() => receiveEvent(event))).toEqual(['Camille']);
  });

  test('the minute tick renders only the offers whose age changes', async () => {
    await renderOffers();

    expect(await listCommittedRows(() => advanceTime(2 * MINUTE_MS))).toEqual(['Alex']);
  });
});

test('a change of the offer counts renders no match', async () => {
  const side = { cardCount: 1, preview: [buildCopy('Pikachu')] };
  const counts = { openCount: 0, attentionCount: 0 };
  const { receiveEvent } = await renderScreen(
    <TradesScreen />,
    {},
    {
      '/matches': buildPage([{ collector: ALEX, give: side, receive: side }]),
      '/offer-counts': () => ({ ...counts }),
    },
  );
  counts.openCount = 1;

  expect(await listCommittedRows(() => receiveEvent(buildUpdateEvent(ALEX.id)))).toEqual([]);
  expect(screen.getByText('Offres · 1')).toBeTruthy();
});

describe('a thread', () => {
  async function renderThread() {
    const offer = buildOffer(ALEX);
    const items = [1, 2, 3].map((sequence) => buildMessage(offer.id, sequence));
    const thread = await renderScreen(
      <OfferScreen />,
      { id: offer.id },
      {
        [`/offers/${offer.id}`]: () => structuredClone(offer),
        [`/offers/${offer.id}/messages`]: {
          items,
          hasMore: false,
          lastSequence: 3,
          threadVersion: 0,
        },
      },
    );
    expect(screen.getAllByText(/^Message \d/)).toHaveLength(3);
    return { offer, ...thread };
  }

  test('a message renders only its own bubble', async () => {
    const { offer, receiveEvent } = await renderThread();
    const event = { type: 'message:new', message: buildMessage(offer.id, 4) };

    expect(await listCommittedRows(() => receiveEvent(event))).toEqual(['Message 4']);
  });

  test('an offer update renders no bubble and no card', async () => {
    const { offer, receiveEvent } = await renderThread();
    Object.assign(offer, { status: 'accepted', allowedActions: ['complete', 'cancel'] });

    expect(await listCommittedRows(() => receiveEvent(buildUpdateEvent(offer.id)))).toEqual([]);
    expect(screen.getByText('Fixer le rendez-vous')).toBeTruthy();
  });

  test('a keystroke renders no bubble and no card', async () => {
    await renderThread();

    expect(await listCommittedRows(() => typeText('Votre message', 'B'))).toEqual([]);
  });

  test('the minute tick renders no bubble and no card', async () => {
    await renderThread();

    expect(await listCommittedRows(() => advanceTime(MINUTE_MS))).toEqual([]);
  });
});

describe('Propose', () => {
  beforeEach(async () => {
    const give = ['Pichu', 'Pikachu'].map(buildCopy);
    const options = { collector: ALEX, give, receive: [buildCopy('Raichu')] };
    await renderScreen(
      <ProposeScreen />,
      { userId: ALEX.id },
      { [`/collectors/${ALEX.id}`]: options },
    );
  });

  test('a keystroke in the message renders no card', async () => {
    expect(await listCommittedRows(() => typeText('Message (facultatif)', 'B'))).toEqual([]);
  });

  test('a keystroke in the amount renders no card', async () => {
    await pressControl('Je paie');

    expect(await listCommittedRows(() => typeText(/^Montant/, '5'))).toEqual([]);
  });

  test('selecting a card renders only its row', async () => {
    expect(await listCommittedRows(() => pressControl(/^Pichu,/))).toEqual(['Pichu']);
  });
});
