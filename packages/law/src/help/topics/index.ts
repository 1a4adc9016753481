import type { ClauseGuide, HelpTopic } from '../types';
import { ANSWERING } from './answering';
import { BEING_SUED } from './being-sued';
import { COLLECTORS } from './collectors';
import { clauseTopic, CONTRACTS } from './contracts';
import { DEBTS } from './debts';
import { DEPOSITS } from './deposits';
import { glossaryOf } from './glossary';
import { HEARINGS } from './hearings';
import { MY_CASE } from './my-case';
import { OUT_OF_SCOPE } from './out-of-scope';
import { SMALL_CLAIMS } from './small-claims';
import { THE_APP, THE_ASSISTANT } from './the-app';

const LAW = [
  BEING_SUED,
  ANSWERING,
  SMALL_CLAIMS,
  HEARINGS,
  COLLECTORS,
  DEBTS,
  DEPOSITS,
  CONTRACTS,
].flat();

export const helpTopics = (guides: ClauseGuide[]): HelpTopic[] =>
  [
    LAW,
    guides.map(clauseTopic),
    glossaryOf(LAW),
    MY_CASE,
    THE_ASSISTANT,
    THE_APP,
    OUT_OF_SCOPE,
  ].flat();
