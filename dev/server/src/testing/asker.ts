import type { TestServer } from './test-server';

export const A_SUIT = {
  title: 'Card suit',
  type: 'debt_lawsuit',
  state: 'TX',
  court: 'justice',
  servedOn: '2026-12-26',
  opposingParty: 'Bluestem Partners',
  notes: 'A private note',
};

const LEASE = `RESIDENTIAL LEASE

This Lease is between Birch Row Homes LLC ("Landlord") and Ana Reyes ("Tenant").

Late Fee. If rent is late, Tenant shall pay a late fee of $200, plus $20 for each day until it is paid.`;

/** A Californian with questions for the assistant. */
export const newAsker = async (server: TestServer) => {
  const user = await server.newUser();
  await user.call('PUT', '/profile', { displayName: 'Ana Reyes', state: 'CA' });
  return {
    ...user,
    ask: (message: string, about: object = {}) => user.call('POST', '/chat', { message, ...about }),
    thread: (query = '') => user.read(`/chat?${query}`),
    scanLateFee: async (caseId?: string) => {
      const { id, flags } = await user.scan({ pages: [LEASE], caseId });
      return { scanId: id, flag: flags.find(({ topic }) => topic === 'late_fee') };
    },
  };
};
