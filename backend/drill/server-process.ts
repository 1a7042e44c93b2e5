import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

/** A production server, started with `npm start` in its own process group. */
export class ServerProcess {
  output = '';
  isRunning = true;
  readonly exitCode: Promise<number | null>;
  private readonly child: ChildProcess;
  private readonly listening: Promise<string>;
  url = '';

  /** `wrapper` is a command that runs the words after it. */
  constructor(environment: NodeJS.ProcessEnv, wrapper: string[] = []) {
    const [command = '', ...parameters] = [...wrapper, 'npm', 'start'];
    const { PATH, HOME } = process.env;
    const env = { PATH, HOME, npm_config_update_notifier: 'false', ...environment };
    this.child = spawn(command, parameters, { env, detached: true });
    this.exitCode = once(this.child, 'close').then(([code]) => {
      this.isRunning = false;
      return code as number | null;
    });
    this.listening = new Promise((resolve) => {
      for (const stream of [this.child.stdout, this.child.stderr]) {
        stream?.on('data', (chunk) => {
          this.output += String(chunk);
          const url = /listening on (\S+)\n/.exec(this.output)?.[1];
          if (url) resolve(url);
        });
      }
    });
  }

  async waitUntilListening(): Promise<this> {
    const url = await Promise.race([this.listening, this.exitCode]);
    if (typeof url !== 'string') throw new Error(`The server did not start:\n${this.output}`);
    this.url = url;
    return this;
  }

  /** Signals the whole group, as systemd and a terminal do, and waits for the exit. */
  async sendSignal(signal: 'SIGTERM' | 'SIGKILL'): Promise<void> {
    if (this.isRunning && this.child.pid) process.kill(-this.child.pid, signal);
    await this.exitCode;
  }
}
