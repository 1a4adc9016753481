import { SUPPORTED_STATES } from '@evenhand/api';
import { lawOf } from '../states';
import { loose } from './loose';

/** Each covered state's signs, loosened once. */
export const STATE_SIGNS = SUPPORTED_STATES.flatMap((state) => {
  const law = lawOf(state);
  if (!('paperSigns' in law)) return [];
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
