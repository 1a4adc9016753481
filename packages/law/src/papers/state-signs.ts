import { SUPPORTED_STATES } from '@evenhand/api';
import * as AZ from '../states/az/paper-signs';
import * as CA from '../states/ca/paper-signs';
import * as FL from '../states/fl/paper-signs';
import * as IL from '../states/il/paper-signs';
import * as NY from '../states/ny/paper-signs';
import * as TX from '../states/tx/paper-signs';
import { loose } from './loose';

/** Each covered state's signs, loosened once. */
export const STATE_SIGNS = SUPPORTED_STATES.flatMap((state) => {
  const law = { AZ, CA, FL, IL, NY, TX }[state];
  const { marks, counties, courts } = law.paperSigns;
  return {
    state,
    marks: loose(marks),
    counties: loose(new RegExp(`(${counties.source}) county|county of (${counties.source})`)),
    courts: courts.map((court) => ({
      ...court,
      name: loose(
        new RegExp(
          `(?<!clerk (of )?(the )?)(in the )?(${court.name.source})(?! house|room| clerk)`,
        ),
      ),
      title: court.title && loose(court.title),
      wording: court.wording && loose(court.wording),
    })),
  };
});
