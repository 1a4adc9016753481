import { readFile } from 'node:fs/promises';
import { createIntake } from '@evenhand/intake';
import type { ContractFolder } from './labelled-contract';

/** The contracts that have a PDF or Word original, with its pages read as an upload's are. */
export const readOriginals = async (contracts: ContractFolder[]) => {
  const intake = createIntake();
  try {
    const originals = [];
    for (const contract of contracts) {
      if (!contract.originalPath) continue;
      originals.push({
        ...contract,
        pages: await intake.read([await readFile(contract.originalPath)]),
      });
    }
    return originals;
  } finally {
    await intake.close();
  }
};
