import type { PushAvailability, PushGateway } from '@/adapters/push-gateway';

export interface ScriptedPushGateway extends PushGateway {
  /** Delivers `event` to the app as if a push vendor had sent it. */
  emit(event: unknown): void;
}

export function createScriptedPushGateway(availability: PushAvailability): ScriptedPushGateway {
  const handlers = new Set<(event: unknown) => void>();
  return {
    register: async () => availability,
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    emit: (event) => handlers.forEach((handler) => handler(event)),
  };
}
