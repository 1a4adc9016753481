import {
  AppError,
  type Case,
  type DocumentRequest,
  type Template,
  type TypedAnswers,
} from '@evenhand/api';
import {
  checkAnswers,
  courtZoneOf,
  findVersion,
  readGiven,
  requirePrintable,
  templateOf,
  toCourtTime,
} from '@evenhand/law';
import type { DocumentRow } from '../../db/schema/documents';
import type { Services } from '../../services';
import { getCase } from '../cases/read-cases';
import { getPrepPack } from '../prep/get-prep-pack';

export type DocumentOrder = DocumentRequest & {
  userId: string;
  /** They complete `answers` when those hold only the corrections. */
  savedAnswers?: TypedAnswers;
};

/** A document keeps its version. It follows the case to another state only if its template can. */
const chooseTemplate = (order: DocumentOrder, facts: Case, earlier?: DocumentRow) => {
  const { templateCode, templateVersion } = earlier ?? order;
  const version = findVersion(templateCode, templateVersion);
  const state = earlier && !version?.states.includes(facts.state) ? earlier.state : facts.state;
  const template = templateOf({ templateCode, templateVersion, state }, facts);
  if (!version || !template) throw new AppError('invalid_input', 'There is no such template.');
  if (!template.available && !earlier)
    throw new AppError('wrong_state', template.note ?? undefined);
  return { version, template, state };
};

const requireGoodAnswers = (template: Template, order: DocumentOrder, today: string) => {
  // A whole set stands alone, so that an optional answer left out of it is removed.
  const alone = checkAnswers(template, order.answers, today);
  const { answers, errors } =
    Object.keys(alone.errors).length > 0
      ? checkAnswers(template, { ...order.savedAnswers, ...order.answers }, today)
      : alone;
  const faulty = template.fields.find(({ key }) => key in errors);
  if (!faulty) return answers;
  const label = faulty.label.replace(/\??$/, (mark) => mark || ':');
  throw new AppError('invalid_input', `${label} ${errors[faulty.key]} (answers.${faulty.key})`);
};

/** Checks the answers, and words the document. */
export const writeDocument = async (
  services: Services,
  order: DocumentOrder,
  earlier?: DocumentRow,
) => {
  const facts = await getCase(services, { userId: order.userId, id: order.caseId });
  const { version, template, state } = chooseTemplate(order, facts, earlier);
  const today = toCourtTime(new Date(), courtZoneOf(state, facts.county)).day;
  const answers = requireGoodAnswers(template, order, today);
  const given = readGiven(answers);
  const content =
    version.kind === 'prep_pack'
      ? version.write(given, {
          state,
          today,
          case: facts,
          pack: await getPrepPack(services, order.userId, facts),
        })
      : version.write(given, { state });
  return {
    version,
    state,
    answers,
    content: requirePrintable(content),
    party: given.text('opposingParty') || facts.opposingParty,
  };
};
