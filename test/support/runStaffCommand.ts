import type { ServerContext } from '../../server/context';
import { runStaffProgram } from '../../server/staff/program';

/** Runs the staff command line in this process, on the clock and the clients of `context`. */
export async function runStaffCommand(context: ServerContext, ...commandArguments: string[]) {
  const result = { output: '', errorOutput: '' };
  const exitCode = await runStaffProgram(
    {
      db: context.db,
      clock: context.clock,
      getContext: () => context,
      printOutput: (text) => (result.output += `${text.replace(/ +/g, ' ')}\n`),
      printError: (text) => (result.errorOutput += `${text}\n`),
    },
    commandArguments,
  );
  return { ...result, exitCode };
}
