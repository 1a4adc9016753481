import { randomInt } from 'node:crypto';
import { AppError, LIMITS } from '@evenhand/api';
import { addMinutes } from 'date-fns/addMinutes';
import { signInCodes } from '../../db/schema/accounts';
import type { Services } from '../../services';

const BY_ADDRESS = { name: 'codes-by-address', tries: 60, seconds: 3_600 };
const BY_EMAIL = [
  {
    name: 'codes',
    tries: 5,
    seconds: 900,
    message: 'Too many codes were asked for. Try again in 15 minutes.',
  },
  {
    name: 'codes-daily',
    tries: 20,
    seconds: 86_400,
    message: 'Too many codes were asked for. Try again tomorrow.',
  },
];

const mailWith = (code: string) => ({
  subject: 'Your Evenhand sign-in code',
  text: [
    `Your Evenhand code is ${code}`,
    `It works once, for ${LIMITS.codeMinutes} minutes.`,
    'If you did not ask for it, you can ignore this email.',
  ].join('\n\n'),
});

export const sendCode = async (
  { db, vault, mailer, rateLimits }: Services,
  { email, address }: { email: string; address?: string },
) => {
  if (address) await rateLimits.spend(BY_ADDRESS, address);
  for (const rule of BY_EMAIL) await rateLimits.spend(rule, email);

  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  try {
    await mailer.send({ to: email, ...mailWith(code) });
  } catch (cause) {
    // An outage must not lock anyone out, nor cancel a code that did arrive.
    for (const rule of BY_EMAIL) await rateLimits.giveBack(rule, email);
    throw new AppError('mail_failed', undefined, { cause });
  }

  const fresh = {
    emailDigest: vault.digest(email),
    codeDigest: vault.digest(`${email} ${code}`),
    attempts: 0,
    expiresAt: addMinutes(new Date(), LIMITS.codeMinutes),
  };
  await db
    .insert(signInCodes)
    .values(fresh)
    .onConflictDoUpdate({ target: signInCodes.emailDigest, set: fresh });
};
