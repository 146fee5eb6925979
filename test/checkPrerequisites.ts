import { createTemporaryDatabase } from '../dev/database';
import { exitWithError, SetupError } from '../dev/setupError';
import { findChromium } from './browser/support/chromium';

/** Runs before `npm test`, so that a missing prerequisite gives one message, not a failure a file. */
async function checkPrerequisites() {
  const database = await createTemporaryDatabase();
  await database.drop();
  try {
    findChromium();
  } catch (error) {
    throw new SetupError((error as Error).message);
  }
}

checkPrerequisites().catch(exitWithError);
