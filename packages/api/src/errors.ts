import { z } from 'zod';
import { LIMITS } from './limits';

/** Every error the API can give: its HTTP status, and a message fit to show. */
export const ERRORS = {
  invalid_input: [400, 'Some of that could not be understood. Check it and try again.'],
  wrong_code: [400, 'Wrong or expired code'],
  no_session: [401, 'Your session has ended. Sign in again.'],
  account_deleted: [401, 'This account was deleted.'],
  bad_signature: [401, 'The signature does not match.'],
  scan_allowance_used: [
    402,
    `You have used your ${LIMITS.freeScans} free scans. Pro includes ${LIMITS.proScansPerMonth} a month.`,
  ],
  payment_required: [402, 'A final document needs Pro or one document credit.'],
  not_found: [404, 'That could not be found. It may have been deleted.'],
  too_large: [413, 'That is too large to send.'],
  file_too_large: [413, 'A file can be 20 MB at most. Send a smaller copy or photos of the pages.'],
  too_many_pages: [
    413,
    `A scan can have ${LIMITS.scanPages} pages at most. Split the contract into parts.`,
  ],
  too_much_text: [
    413,
    'A scan can hold 300,000 characters at most. Split the contract into parts.',
  ],
  unsupported_format: [415, 'Use PDF, Word or photos'],
  file_empty: [422, 'This file is empty. Save or download it again.'],
  file_locked: [422, 'This file needs a password to open. Ask for an unlocked copy.'],
  file_damaged: [
    422,
    'This file is damaged or incomplete. Download it again or ask for a new copy.',
  ],
  unreadable: [422, 'No readable text was found. Retake the photos flat and in good light.'],
  not_english: [422, 'This does not look like English. Only contracts in English can be reviewed.'],
  not_a_contract: [
    422,
    'This does not look like a contract. Check that it is the right file, and add every page.',
  ],
  court_paper: [422, 'This is a court paper, not a contract. It may set a deadline, so act today.'],
  urgent_court_paper: [
    422,
    'This is an urgent court paper, not a contract. Call the court clerk and legal aid today.',
  ],
  collection_letter: [
    422,
    'This is a letter from a debt collector, not a contract. You can ask them to prove the debt.',
  ],
  new_document_needed: [
    422,
    'Another case, template or opposing party needs a new document. Corrections to this one are free.',
  ],
  wrong_state: [422, 'That cannot be done right now. Refresh and try again.'],
  too_often: [429, 'Too many tries. Wait a few minutes and try again.'],
  monthly_cap_reached: [
    429,
    `You have reached Pro's limit of ${LIMITS.proScansPerMonth} scans this month. It resets on the 1st.`,
  ],
  internal: [500, 'Something went wrong on our side. Try again.'],
  document_failed: [500, 'The document could not be made. Nothing was charged. Try again.'],
  review_failed: [502, 'The review could not be finished. No scan was used.'],
  chat_failed: [502, "Couldn't answer, try again"],
  mail_failed: [503, 'The code could not be sent. Try again in a moment.'],
  timeout: [504, 'The review took too long. No scan was used.'],
} as const satisfies Record<string, readonly [number, string]>;

export type ErrorCode = keyof typeof ERRORS;

export const errorCodeSchema = z.enum(Object.keys(ERRORS) as ErrorCode[]);

export const errorBodySchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});

export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = ERRORS[code][1], options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
