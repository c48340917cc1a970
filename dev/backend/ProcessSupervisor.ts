import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { constants } from 'node:os';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const SIGNAL_EXIT_CODE_OFFSET = 128;

/** Owns the child processes of a command. A signal, a failure or the exit of any child stops all of them. */
export class ProcessSupervisor {
  private readonly children: { child: ChildProcess; exitCode: Promise<number> }[] = [];
  private isStopping = false;

  static runCommand(startProcesses: (supervisor: ProcessSupervisor) => Promise<void>): void {
    const supervisor = new ProcessSupervisor();
    const handleFailure = (error: unknown): void => {
      if (!supervisor.isStopping) console.error(error instanceof Error ? error.message : error);
      void supervisor.stopAndExit(1);
    };
    for (const signal of STOP_SIGNALS) {
      process.on(signal, () => void supervisor.stopAndExit(SIGNAL_EXIT_CODE_OFFSET + constants.signals[signal]));
    }
    process.on('uncaughtException', handleFailure);
    startProcesses(supervisor).catch(handleFailure);
  }

  spawnProcess(command: string, commandArguments: readonly string[], options: SpawnOptions): ChildProcess {
    if (this.isStopping) throw new Error(`Cannot start ${command} during shutdown`);
    const child = spawn(command, commandArguments, options);
    const exitCode = new Promise<number>((resolve) => {
      child.once('exit', (code) => resolve(code ?? 1));
      child.once('error', (error) => {
        console.error(error.message);
        resolve(1);
      });
    });
    this.children.push({ child, exitCode });
    void exitCode.then((code) => this.stopAndExit(code));
    return child;
  }

  private async stopAndExit(exitCode: number): Promise<void> {
    if (this.isStopping) return;
    this.isStopping = true;
    for (const { child } of this.children) child.kill('SIGINT');
    await Promise.all(this.children.map((entry) => entry.exitCode));
    process.exit(exitCode);
  }
}
