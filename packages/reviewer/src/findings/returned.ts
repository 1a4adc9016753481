import type { Topic } from '@evenhand/api';
import type { Classifier } from '../model/classifier';
import type { Margins } from '../model/outputs';
import { mirrored } from '../model/wordings';
import { jointMargin, type Reading } from './readings';

const FAIR_IF_RETURNED: Topic[] = ['one_way_indemnity', 'one_way_attorney_fees', 'gag_clause'];
const FAIR_AT_WORK_IF_RETURNED: Topic[] = ['unilateral_termination', 'liability_limit'];
const REACH = 4;
/** Work agreements often give each side's duties a section of their own. */
const REACH_AT_WORK = 25;
const LEAST_GAIN_WHEN_MIRRORED = 1;

/** Tells whether a sentence near the one at `index` puts the same duty on the other side. */
export const createReturnCheck = (
  readings: Reading[],
  isUserPaid: boolean,
  classify: Classifier,
) => {
  const mirroredMargins = new Map<Reading, Margins>();

  const burdensOtherSide = (reading: Reading, topic: Topic): boolean => {
    const margins = mirroredMargins.get(reading) ?? classify(mirrored(reading.wording));
    mirroredMargins.set(reading, margins);
    return (
      jointMargin(margins, topic) >
      Math.max(0, jointMargin(reading.margins, topic) + LEAST_GAIN_WHEN_MIRRORED)
    );
  };

  return (topic: Topic, index: number): boolean => {
    const isDuty = FAIR_IF_RETURNED.includes(topic);
    if (!isDuty && !(isUserPaid && FAIR_AT_WORK_IF_RETURNED.includes(topic))) return false;
    const reach = isDuty && isUserPaid ? REACH_AT_WORK : REACH;
    return readings
      .slice(Math.max(0, index - reach), index + reach + 1)
      .some((reading) => burdensOtherSide(reading, topic));
  };
};
