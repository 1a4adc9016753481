import { createIntake } from '@evenhand/intake';
import { findCourtForms } from './adapters/court-forms';
import { createEncryptedFileStore } from './adapters/file-store';
import { createLanguageModel } from './adapters/language-model';
import { createLog } from './adapters/log';
import { createSmtpMailer } from './adapters/mailer';
import { createPushRelay } from './adapters/push-relay';
import { createRateLimits } from './adapters/rate-limits';
import { createVault } from './adapters/vault';
import { connectDatabase } from './db/connect';
import { callerAddress } from './http/caller-address';
import { createPrinter } from './pdf/printer';
import { createReviewer } from './review/reviewer';
import type { Services } from './services';
import type { Settings } from './settings';

export const buildServices = (settings: Settings): Services => {
  const log = createLog(settings.LOG_LEVEL);
  const db = connectDatabase(settings.DATABASE_URL, log);
  const vault = createVault(settings.ENCRYPTION_KEYS);
  const languageModel = settings.languageModel && createLanguageModel(settings.languageModel);
  return {
    db,
    vault,
    files: createEncryptedFileStore(settings.FILES_DIR, vault),
    mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    rateLimits: createRateLimits(db, vault),
    courtForms: findCourtForms(settings.COURT_FORMS_DIR),
    printer: createPrinter(),
    intake: createIntake(),
    reviewer: createReviewer(languageModel),
    languageModel,
    pushRelay: settings.PUSH_RELAY_URL
      ? createPushRelay({ url: settings.PUSH_RELAY_URL, secret: settings.PUSH_RELAY_SECRET })
      : null,
    billing: {
      secret: settings.BILLING_SECRET,
      checkoutUrl: settings.CHECKOUT_URL,
      priceCents: {
        pro_monthly: settings.PRO_MONTHLY_CENTS,
        pro_annual: settings.PRO_ANNUAL_CENTS,
        document: settings.DOCUMENT_CENTS,
      },
    },
    addressOf: (context) => callerAddress(context, settings.PROXY_HOPS),
    log,
  };
};

export const closeServices = async ({ db, intake, reviewer, printer }: Services) => {
  await Promise.all([db.$client.end(), intake.close(), reviewer.close(), printer.close()]);
};
