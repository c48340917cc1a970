import { ProcessSupervisor } from './ProcessSupervisor';
import { startBackend } from './startBackend';
import { warmUpFunctions } from './warmUpFunctions';

// Starts an empty backend on the test ports, runs the command in the arguments, and exits with that command's code.
ProcessSupervisor.runCommand(async (supervisor) => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (command === undefined) throw new Error('Usage: withTestBackend.ts <command> [argument...]');

  process.env.EXPO_PUBLIC_BACKEND_PROFILE = 'test';
  await startBackend(supervisor);
  await warmUpFunctions();
  supervisor.spawnProcess(command, commandArguments, { stdio: 'inherit' });
});
