import { AxiosError } from 'axios';

import { buildCard, buildItem } from './cards';

const PAGE_SIZE = 2;

/**
 * A model of the binder API, with one item per card, behind a network that the test steps through:
 * each request reaches the server, and later gets its response or loses it.
 */
export class BinderServer {
  entries = new Map();
  exchanges = [];
  refusesWrites = false;
  /** The `values` of a last page. */
  values = null;
  private revision = 0;
  private appliedKeys = new Set();

  /** The axios adapter. */
  sendRequest = (config) =>
    new Promise((resolve, reject) => this.exchanges.push({ config, resolve, reject }));

  /** Handles the request at `index` or, if that is done, delivers its response. */
  advanceExchange(index = 0) {
    const exchange = this.exchanges[index];
    const { config, response } = exchange;
    if (!response) return void (exchange.response = { config, ...this.handleRequest(config) });
    this.exchanges.splice(index, 1);
    if (response.status === 200) exchange.resolve(response);
    else exchange.reject(new AxiosError('Refused', undefined, config, undefined, response));
  }

  dropExchange(index = 0) {
    const [{ config, reject }] = this.exchanges.splice(index, 1);
    reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  }

  private handleRequest(config) {
    if (config.method === 'get') return { status: 200, data: this.getPage(config) };
    if (this.refusesWrites)
      return { status: 422, data: { code: 'binder_card_unknown', message: '', details: {} } };
    const { items, wants } = JSON.parse(config.data);
    const key = config.headers['Idempotency-Key'];
    if (!this.appliedKeys.has(key)) this.applyChanges(items, wants);
    this.appliedKeys.add(key);
    const cardIds = new Set([...items, ...wants].map((change) => change.cardId));
    return { status: 200, data: this.buildUpdate([...cardIds].map((id) => this.entries.get(id))) };
  }

  private applyChanges(items, wants) {
    for (const { cardId, quantityDelta } of items) {
      const quantity = (this.entries.get(cardId)?.items[0]?.quantity ?? 0) + quantityDelta;
      this.updateEntry(cardId, { items: quantity > 0 ? [buildItem({ quantity })] : [] });
    }
    for (const { cardId, terms } of wants) {
      this.updateEntry(cardId, { want: terms && { ...terms, addedOn: '2027-01-10' } });
    }
  }

  private updateEntry(cardId, fields) {
    const previous = this.entries.get(cardId) ?? { cardId, items: [], want: null };
    this.entries.set(cardId, { ...previous, ...fields, revision: ++this.revision });
  }

  private getPage(config) {
    const cursor = Number(/cursor=(\d+)/.exec(config.url)?.[1] ?? 0);
    const changed = [...this.entries.values()]
      .filter((entry) => entry.revision > cursor)
      .sort((first, second) => first.revision - second.revision);
    const entries = changed.slice(0, PAGE_SIZE);
    return {
      ...this.buildUpdate(entries),
      values: changed.length > PAGE_SIZE ? null : this.values,
      cursor: String(entries.at(-1)?.revision ?? cursor),
      hasMore: changed.length > PAGE_SIZE,
    };
  }

  private buildUpdate(entries) {
    const heldEntries = entries.filter((entry) => entry.items.length > 0 || entry.want);
    return { entries, cards: heldEntries.map((entry) => buildCard({ id: entry.cardId })) };
  }
}
