import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const SHUTDOWN_TIMEOUT_MS = 5_000;
const READINESS_TIMEOUT_MS = 180_000;
const READINESS_INTERVAL_MS = 200;

/** A failure whose message alone tells the developer what to do. */
export class SetupError extends Error {}

export interface Command {
  name: string;
  executable: string;
  args: string[];
  env: Record<string, string>;
  /** Gives the process the terminal instead of prefixing its output. */
  isInteractive?: boolean;
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  const timer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(timer);
}

/** Child processes and other resources that stop together. */
export class ProcessGroup {
  private readonly children: ChildProcess[] = [];
  private readonly cleanupFunctions: (() => unknown)[] = [];
  private readonly exitController = new AbortController();

  constructor(readonly writeLine: (name: string, line: string) => void) {}

  /** Runs `command` to completion. */
  async run(command: Command): Promise<void> {
    const [exitCode] = await once(this.spawn(command), 'close');
    if (exitCode !== 0) throw new SetupError(`${command.name} failed with exit code ${exitCode}.`);
  }

  /** Starts `command` as a service, which must not exit before the group stops. */
  start(command: Command): void {
    this.spawn(command).once('exit', (exitCode, signal) => {
      const message = `${command.name} exited with ${signal ?? `code ${exitCode}`}.`;
      this.exitController.abort(exitCode === 0 ? null : new SetupError(message));
    });
  }

  /** Cleanup functions run after the processes have stopped, last added first. */
  addCleanup(cleanup: () => unknown): void {
    this.cleanupFunctions.push(cleanup);
  }

  async waitForUrl(url: string): Promise<void> {
    const deadline = Date.now() + READINESS_TIMEOUT_MS;
    while (!(await fetch(url).catch(() => null))?.ok) {
      this.exitController.signal.throwIfAborted();
      if (Date.now() > deadline) throw new SetupError(`${url} did not answer in time.`);
      await sleep(READINESS_INTERVAL_MS);
    }
  }

  /** Resolves when a service exits normally, and rejects when one fails. */
  async waitForExit(): Promise<void> {
    const { signal } = this.exitController;
    if (!signal.aborted) await once(signal, 'abort');
    if (signal.reason) throw signal.reason;
  }

  async stop(): Promise<void> {
    this.exitController.abort(new SetupError('The process group was stopped.'));
    await Promise.all(this.children.map(stopProcess));
    for (const cleanup of this.cleanupFunctions.splice(0).reverse()) await cleanup();
  }

  private spawn({ name, executable, args, env, isInteractive }: Command): ChildProcess {
    this.exitController.signal.throwIfAborted();
    const options: SpawnOptions = {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...env },
      stdio: isInteractive ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    };
    const child = spawn(executable, args, options);
    for (const input of [child.stdout, child.stderr]) {
      if (input) createInterface({ input }).on('line', (line) => this.writeLine(name, line));
    }
    this.children.push(child);
    return child;
  }
}

/** Runs `start`, then stays in the foreground until Ctrl-C or until a service or the parent exits. */
export async function runInForeground(start: (group: ProcessGroup) => Promise<void>) {
  const group = new ProcessGroup((name, line) => console.log(`[${name}] ${line}`));
  const interruption = new Promise((resolve) => {
    for (const event of ['SIGINT', 'SIGTERM', 'SIGHUP', 'disconnect']) process.on(event, resolve);
  });
  try {
    await Promise.race([interruption, start(group).then(() => group.waitForExit())]);
  } catch (error) {
    console.error(error instanceof SetupError ? `error: ${error.message}` : error);
    process.exitCode = 1;
  }
  await group.stop();
  process.exit();
}
