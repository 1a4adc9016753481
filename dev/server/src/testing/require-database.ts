import { createScratchDatabase } from '../databases';

/** Runs before any test file, so that a missing database is explained once. */
export const setup = async () => {
  const database = await createScratchDatabase().catch(({ message }: Error) => {
    console.error(message);
    process.exit(1);
  });
  await database.drop();
};
