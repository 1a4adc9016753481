import { listOf } from '../../figures';
import { costFigures, costOf } from '../cost';
import type { Entry } from '../entry';
import { warningOf } from '../wording-cues';

const entry_without_notice: Entry = {
  title: 'They can come in without notice',
  alsoCalled: 'landlord entry, right of access, inspection, privacy',
  why: 'You could not count on privacy there.',
  read: (clause) => ({
    severity: clause.kind === 'lease' && !clause.has(/reasonable (?:times|hours)/) ? 3 : 2,
    says: [
      `${clause.them} can come in${clause.has(/any ?time|whenever|any hour|all times/) ? ' at any time' : ''}${warningOf(clause) || ', and this clause sets no notice period'}.`,
    ],
    ask: 'Ask for 48 hours of written notice and daytime visits only, except in an emergency.',
    replacement: [
      `Except in an emergency, ${clause.other.name} may enter only during normal business hours, after giving ${clause.user.object} at least 48 hours of written notice.`,
    ],
    figures: { noticeDays: clause.notice?.value },
  }),
};

const repair_shift: Entry = {
  title: 'Repairs fall on you',
  alsoCalled: 'repairs, maintenance, warranty of habitability',
  why: 'You could pay to fix problems that you did not cause.',
  read: (clause) => {
    const systems = clause.which({
      heating: /\bheat(?:ing)?\b|furnace|boiler|hvac/,
      plumbing: /plumbing|pipes/,
      wiring: /electrical|wiring/,
      'the roof': /\broof/,
      appliances: /appliance/,
    });
    const listsSystems = systems.length > 0 && !clause.has(/except|other than|exclud/);
    const waivesHabitability = clause.has(
      /(?:waive|disclaim|\bno\b|\bnot\b)[^.]{0,50}(?:habitab|fit to live|livable)/,
    );
    return {
      severity: waivesHabitability
        ? 4
        : 2 +
          Number(clause.kind === 'lease' || listsSystems || clause.has(/structural|\ball repairs/)),
      says: [
        `You take on repairs that an owner usually pays for${listsSystems ? `, such as ${listOf(systems)}` : ''}.`,
        waivesHabitability && `${clause.them} does not promise that the home is fit to live in.`,
      ],
      ask: `Ask for ${clause.them} to handle repairs, except for damage that you cause.`,
      replacement: [
        `${clause.other.name} will keep the property ${clause.kind === 'lease' ? 'habitable' : 'safe'} and in good repair.`,
        `${clause.user.name} will pay only for damage caused by ${clause.user.possessive} misuse, beyond normal wear.`,
      ],
      figures: costFigures(clause, costOf(clause)),
    };
  },
};

export const PROPERTY = { entry_without_notice, repair_shift };
