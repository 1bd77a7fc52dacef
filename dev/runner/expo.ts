import type { Command } from './process-group';

export function buildExpoCommand(args: string[], env: Record<string, string> = {}): Command {
  return {
    name: 'expo',
    executable: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...args],
    env: { EXPO_NO_TELEMETRY: '1', ...env },
  };
}
