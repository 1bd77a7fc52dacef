export type PushAvailability = 'available' | 'unavailable';

/** Remote push delivery. The server decides who is alerted; a gateway only transports events. */
export interface PushGateway {
  /** Subscribes this device for the account that the session `token` authenticates. */
  register(token: string): Promise<PushAvailability>;
  /** Passes each event, in the socket's format, to `handler`. Returns the unsubscribe function. */
  onReceive(handler: (event: unknown) => void): () => void;
}

/** The app has no push vendor, so alerts arrive over the socket only. */
export const stubPushGateway: PushGateway = {
  register: async () => 'unavailable',
  onReceive: () => () => {},
};
