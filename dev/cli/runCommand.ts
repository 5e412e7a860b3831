/** Prints the result of `command` as JSON, or its error as one line on stderr with exit status 1. */
export function runCommand(command: () => unknown): void {
  try {
    console.log(JSON.stringify(command(), null, 2));
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    console.error(message.replace(/\s+/g, ' '));
    process.exitCode = 1;
  }
}
