import type { PrepPack, StateCode, Template, TemplateField, TemplateStep } from '@evenhand/api';
import type { CaseFacts } from '../deadlines/case-facts';
import type { DocumentContent } from './writing/content';
import type { Given } from './writing/given';

export type Question = Omit<TemplateField, 'step'>;

export type QuestionStep = TemplateStep & { questions: Question[] };

/** What a document is written from, besides its answers. */
type Background = { state: StateCode };

export type PackBackground = Background & { today: string; case: CaseFacts; pack: PrepPack };

type Wording<Kind, From> = {
  kind: Kind;
  write: (given: Given, background: From) => DocumentContent;
};

/** As a person would type them. */
type Example = Record<string, unknown>;

/** One version of one template. Once released, its printed wording never changes. */
export type TemplateVersion = Pick<Template, 'code' | 'version' | 'states' | 'nextSteps'> & {
  note?: string;
  steps: (state: StateCode) => QuestionStep[];
  /** Set where the court insists on its own form. Without that form's blank, we give a worksheet. */
  courtForm?: { blank?: string };
  /** Keys of the state's courts that take no such paper. */
  closedCourts?: string[];
  /** Set where a question warns that the court must be attended, so that no note repeats it. */
  warnsToAttend?: boolean;
  examples: { usual: Example } & Record<string, Example>;
} & (
    | Wording<'prep_pack', PackBackground>
    | Wording<Exclude<Template['kind'], 'prep_pack'>, Background>
  );
