import {
  riskBandOf,
  riskScoreOf,
  type ContractText,
  type Finding,
  type Glance,
  type RiskBand,
  type Viewpoint,
  type ViewpointChoice,
} from '@evenhand/api';
import { foldIntoArbitration } from './findings/arbitration';
import { describeTerm } from './findings/describe-term';
import { locateLeads, type Lead } from './findings/leads';
import { groupTerms } from './findings/terms';
import { readFromUsersSide } from './findings/users-side';
import { readGlance } from './glance';
import type { Classifier } from './model/classifier';
import { splitContract } from './text/clauses';
import { reflow } from './text/reflow';

export interface ReviewRequest {
  /** The text of each page; a page that could not be read is ''. */
  pages: readonly string[];
  choice?: ViewpointChoice;
  leads?: readonly Lead[];
}

export interface Review {
  contract: ContractText;
  clauseCount: number;
  viewpoint: Viewpoint;
  glance: Glance;
  /** Worst first. */
  findings: Finding[];
  riskScore: number;
  riskBand: RiskBand;
}

export const createReviewer =
  (classify: Classifier) =>
  ({ pages, choice, leads = [] }: ReviewRequest): Review => {
    const contract = reflow(pages);
    const { text } = contract;
    const sentences = splitContract(text);
    const { viewpoint, hits } = readFromUsersSide({ text, sentences, choice }, classify);
    const glance = readGlance({ text, viewpoint });

    const findings = groupTerms(
      text,
      foldIntoArbitration(text, hits),
      locateLeads(text, sentences, leads),
    )
      .map((term) => describeTerm(term, { contract, viewpoint, glance }))
      .sort((a, b) => b.severity - a.severity || a.start - b.start);

    const riskScore = riskScoreOf(findings);
    const clauseCount = new Set(sentences.map((sentence) => sentence.clause)).size;
    return {
      contract,
      clauseCount,
      viewpoint,
      glance,
      findings,
      riskScore,
      riskBand: riskBandOf(riskScore),
    };
  };
