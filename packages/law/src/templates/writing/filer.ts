import type { Given } from './given';

type Filer = { name: string; address: string[]; signer: string; signedAs: string[] };

/** Whose paper it is: the user, or a company for which the user signs. */
export const filerOf = (given: Given): Filer => {
  const [user, company] = [given.text('yourName'), given.text('companyName')];
  if (!company)
    return { name: user, address: given.address('your'), signer: user, signedAs: [user] };
  const signer = `${user}, ${given.text('signerTitle')}`;
  return {
    name: company,
    address: given.address('company'),
    signer,
    signedAs: [company, `By ${signer}`],
  };
};
