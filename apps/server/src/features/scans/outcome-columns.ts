import type { Vault } from '../../adapters/vault';
import type { Outcome } from '../../review/outcome';

export const columnsOf = (vault: Vault, { report, contract, ...summary }: Outcome) => ({
  ...summary,
  contractKind: report.viewpoint?.contractKind ?? null,
  report: vault.seal(report),
  contract: contract && vault.seal(contract),
});
