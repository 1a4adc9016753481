import type { AppError, ContractText, Paper, Scan } from '@evenhand/api';

/** The parts of a scan that quote the contract, its flags among them, or that lists don't need. */
export type ScanReport = Pick<Scan, keyof typeof EMPTY_REPORT>;

/** How a review ended. */
export interface Outcome extends Pick<
  Scan,
  'errorCode' | 'riskScore' | 'riskBand' | 'severeCount' | 'unreadPages' | 'missingPages'
> {
  status: 'done' | 'failed';
  report: ScanReport;
  contract: ContractText | null;
}

export const EMPTY_REPORT = {
  errorMessage: null,
  duplicatePages: [],
  clauseCount: 0,
  reviewer: null,
  viewpoint: null,
  glance: null,
  paper: null,
  flags: [],
};

export const failedOutcome = (
  { code, message }: AppError,
  paper: Paper | null = null,
): Outcome => ({
  status: 'failed',
  errorCode: code,
  riskScore: null,
  riskBand: null,
  severeCount: 0,
  unreadPages: [],
  missingPages: [],
  report: { ...EMPTY_REPORT, errorMessage: message, paper },
  contract: null,
});
