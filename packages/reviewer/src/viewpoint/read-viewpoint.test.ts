import { describe, expect, it } from 'vitest';
import { readViewpoint } from './read-viewpoint';

describe('readViewpoint', () => {
  it.each([
    [
      'RESIDENTIAL LEASE\n\nTenant shall pay rent. Landlord may inspect.',
      'lease',
      'Tenant',
      'Landlord',
    ],
    [
      'OFFICE LEASE\n\nTenant shall pay base rent on 900 square feet. Landlord may inspect.',
      'commercial_lease',
      'Tenant',
      'Landlord',
    ],
    [
      'GYM MEMBERSHIP\n\nYou agree to pay dues. We may close on holidays.',
      'membership',
      'you',
      'we',
    ],
    [
      'INDEPENDENT CONTRACTOR AGREEMENT\n\nContractor shall do the work. Client shall pay for it.',
      'contractor',
      'Contractor',
      'Client',
    ],
    [
      'ROOFING SERVICE CONTRACT\n\nContractor shall do the work. Client shall pay for it.',
      'service',
      'Client',
      'Contractor',
    ],
    [
      'This is between Fernhill LLC ("Steward") and the undersigned ("Plotholder"). Plotholder shall pay $40. Steward may inspect.',
      'other',
      'Plotholder',
      'Steward',
    ],
    ['ROOM LEASE\n\nYou must pay by Friday. I can change the rules.', 'lease', 'you', 'I'],
    [
      'SERVICES AGREEMENT\n\nHarbor Inc. ("Client") hires Robin ("Consultant"). Consultant will design. Client will pay.',
      'contractor',
      'Consultant',
      'Client',
    ],
    [
      'Freelance Writing Services Agreement\n\nWriter will draft. Client will pay. Client may edit. Client owns it.',
      'contractor',
      'Writer',
      'Client',
    ],
    ['Bring a towel.', 'other', null, null],
  ])('reads %j', (text, contractKind, userParty, otherParty) => {
    expect(readViewpoint(text).viewpoint).toMatchObject({ contractKind, userParty, otherParty });
  });

  it('offers no passing role as a party', () => {
    const text =
      'Tenant shall pay rent. Landlord may inspect. A guest may stay. Landlord and its agents may enter.';
    expect(readViewpoint(text).viewpoint.partyChoices).toEqual(['Tenant', 'Landlord']);
  });

  it('takes the side and kind that the user chose', () => {
    const choice = { userParty: 'Landlord', contractKind: 'rental' };
    const { viewpoint, sides } = readViewpoint(
      'Tenant shall pay rent. Landlord may inspect.',
      choice,
    );
    expect(viewpoint).toMatchObject({ ...choice, otherParty: 'Tenant' });
    expect([sides.get('landlord'), sides.get('tenant')]).toEqual(['user', 'other']);
  });
});
