/** Runs `command`, and reports its error as a message without a stack trace. */
export async function runCommand(
  command: () => void | Promise<void>,
): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
