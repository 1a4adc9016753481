import type { Attachment } from '../../stores/pageDraftStore';

const PAGES = [
  `APARTMENT LEASE

This Lease is between Alder Court Residences LLC ("Landlord") and Jamie Sample ("Tenant"), for Apartment 3B at 118 Alder Court (the "Apartment").

1. Term. The term of this Lease is twelve (12) months, starting on the day Tenant receives the keys.

2. Rent. Tenant shall pay rent of $1,450 per month, due on the first day of each month. Rent may be paid by check, money order or bank transfer.

3. Late Payment. If rent is not received by the third day of the month, Tenant shall pay a late fee of $175, plus $15 for each further day until it is paid in full.

4. Security Deposit. Tenant shall pay a security deposit of $1,450. Landlord will return it, with an itemized list of any deductions, within the time that state law allows.

5. Utilities. Landlord pays for water, sewer and trash collection. Tenant arranges and pays for electricity and internet service.

6. Use and Guests. The Apartment is to be used as a private home by the people named in this Lease. A guest may stay for up to fourteen nights in a row.

7. Renewal. This Lease will automatically renew for another twelve (12) months unless Tenant gives written notice by certified mail at least ninety (90) days before the term ends.

8. Repairs. Landlord will keep the plumbing, heating, wiring and appliances in working order. Tenant will keep the Apartment clean and report leaks or damage promptly.`,
  `9. Access. Landlord and its agents may enter the Apartment at any time, for any reason, without notice to Tenant.

10. Quiet Hours. Quiet hours are from 10:00 p.m. to 7:00 a.m. Smoking is not allowed indoors or on balconies.

11. Parking. One marked parking space is included at no charge.

12. Moving Out. Tenant will return all keys and leave a forwarding address. Tenant shall pay a move-out cleaning fee of $350, regardless of the condition of the Apartment.

13. Fire or Flood. If the Apartment cannot be lived in through no fault of Tenant, rent stops, and either party may end this Lease by written notice.

14. Disputes. Any dispute arising out of this Lease shall be decided only by final and binding arbitration, and not in court. Tenant may opt out of arbitration by writing to Landlord within thirty (30) days after signing.

15. Notices. Notices to Landlord go to the leasing office at 100 Alder Court. Notices to Tenant go to the Apartment.

16. Entire Agreement. This Lease is the whole agreement between the parties, and can be changed only in a writing that both have signed.

Landlord: ____________________

Tenant: ____________________`,
];

/** An invented lease. The server reviews it like any other contract. */
export const SAMPLE_CONTRACT: Attachment = {
  name: 'Sample apartment lease',
  caption: 'Made up, with a few common traps. It gets a real review, which counts as one scan.',
  source: { pages: PAGES },
};
