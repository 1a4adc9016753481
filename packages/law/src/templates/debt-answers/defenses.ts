import type { SupportedState, TemplateWarning } from '@evenhand/api';
import { factsOf } from '../../states';
import { answered, choices, is, longText, warn, warnOf } from '../questions/kinds';
import type { QuestionStep } from '../types';
import { heading, numbered, present } from '../writing/blocks';
import type { Block } from '../writing/content';
import type { Given } from '../writing/given';
import { ownAllegations } from '../writing/own-words';
import { OWN_DEFENSE, type Defense } from './defense-list';

const ORDINALS =
  'FIRST SECOND THIRD FOURTH FIFTH SIXTH SEVENTH EIGHTH NINTH TENTH ELEVENTH TWELFTH THIRTEENTH FOURTEENTH FIFTEENTH SIXTEENTH SEVENTEENTH'.split(
    ' ',
  );

type StateDefenses = {
  state: SupportedState;
  offered: Record<string, Defense>;
  /** What is lost by silence, or by answering at all. */
  warnings: TemplateWarning[];
  eachNeedsFacts?: boolean;
  /** A sentence that the state wants in every defense. */
  scope?: string;
};

/** The step that offers a state's defenses, and the wording of those that the user chose. */
export const defensesOf = ({ state, offered, warnings, eachNeedsFacts, scope }: StateDefenses) => {
  const all = Object.entries({ ...offered, other: OWN_DEFENSE });
  const { limitations, rules } = factsOf(state);

  const step: QuestionStep = {
    key: 'defenses',
    title: 'Your defenses',
    intro: 'A defense is a reason why they should not win, even if what they say is true.',
    warnings,
    questions: [
      choices(
        'defenses',
        'Choose each one that you can honestly say yes to',
        Object.fromEntries(all.map(([key, { question }]) => [key, question])),
        {
          warnings: [
            ...present([limitations.creditCard, limitations.written]).map((rule) =>
              warnOf(rule, is('defenses', 'too_old')),
            ),
            warn(
              'Naming arbitration is not enough. Ask the court for it soon in a separate motion, or you can lose the right.',
              undefined,
              is('defenses', 'arbitration'),
            ),
            ...present([rules?.redaction]).map((rule) => warnOf(rule, answered('defenses'))),
          ],
        },
      ),
      ...all.map(([key, { prompt, needsFacts }]) =>
        longText(`facts_${key}`, prompt, {
          optional: !(needsFacts || eachNeedsFacts),
          when: [is('defenses', key)],
        }),
      ),
    ],
  };

  const write = (given: Given): Block[] =>
    all
      .filter(([key]) => given.is('defenses', key))
      .flatMap(([key, { title, plea }], index) => [
        heading(`${ORDINALS[index]} AFFIRMATIVE DEFENSE\n(${title})`),
        numbered(plea, scope),
        ...ownAllegations('In support, Defendant states:', given.text(`facts_${key}`)),
      ]);

  return { step, write };
};
