import { readSettings, SettingsError, type Settings } from '../settings.ts';

/** Runs an entry point with its settings. A faulty setting gets a message and no stack trace. */
export async function runCommand(command: (settings: Settings) => Promise<void>): Promise<void> {
  try {
    await command(readSettings(process.env));
  } catch (error) {
    if (!(error instanceof SettingsError)) throw error;

    console.error(error.message);
    process.exitCode = 1;
  }
}
