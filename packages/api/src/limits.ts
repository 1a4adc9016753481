export const LIMITS = {
  fileBytes: 20 * 1024 * 1024,
  /** All the files of one scan together. */
  uploadBytes: 120 * 1024 * 1024,
  scanPages: 30,
  scanCharacters: 300_000,
  /** A page with fewer characters than this counts as unread. */
  minPageCharacters: 50,
  /** Applies to the review, and to the reading of any one page. */
  scanStepMs: 60_000,
  freeScans: 3,
  proScansPerMonth: 100,
  codeDigits: 6,
  codeMinutes: 10,
  codeAttempts: 5,
  codeResendSeconds: 30,
  signInTimeoutMs: 15_000,
  titleCharacters: 120,
  notesCharacters: 10_000,
  chatCharacters: 2_000,
  chatMessagesPerDay: 200,
  chatAnswerMs: 60_000,
} as const;
