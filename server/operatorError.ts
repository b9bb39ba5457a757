/** A failure that the operator can fix, such as a bad setting or file. Printed without a stack. */
export class OperatorError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    // Messages quote file contents, whose control characters a terminal would execute.
    super(message.replace(/(?!\n)\p{Control}/gu, '\uFFFD'), options);
  }
}

/** Runs a process's main function, and exits with code 1 and a plain message if it fails. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : error);
    process.exit(1);
  }
}
