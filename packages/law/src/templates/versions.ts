import { demandLetterV1 } from './letters/demand-v1';
import { validationLetterV1 } from './letters/validation-v1';
import { prepPackV1 } from './prep-pack/prep-pack-v1';
import { generalClaimV1 } from './small-claims/general-v1';
import { arizonaAnswerV1 } from './states/az/answer-v1';
import { arizonaClaimV1 } from './states/az/claim-v1';
import { californiaAnswerV1 } from './states/ca/answer-v1';
import { californiaClaimV1 } from './states/ca/claim-v1';
import { floridaAnswerV1 } from './states/fl/answer-v1';
import { floridaClaimV1 } from './states/fl/claim-v1';
import { illinoisAnswerV1 } from './states/il/answer-v1';
import { illinoisClaimV1 } from './states/il/claim-v1';
import { newYorkAnswerV1 } from './states/ny/answer-v1';
import { newYorkClaimV1 } from './states/ny/claim-v1';
import { texasAnswerV1 } from './states/tx/answer-v1';
import { texasClaimV1 } from './states/tx/claim-v1';
import type { TemplateVersion } from './types';

/** Every version ever released. None is removed, since documents regenerate with their own. */
export const TEMPLATE_VERSIONS: TemplateVersion[] = [
  arizonaAnswerV1,
  californiaAnswerV1,
  floridaAnswerV1,
  illinoisAnswerV1,
  newYorkAnswerV1,
  texasAnswerV1,
  arizonaClaimV1,
  californiaClaimV1,
  floridaClaimV1,
  illinoisClaimV1,
  newYorkClaimV1,
  texasClaimV1,
  generalClaimV1,
  demandLetterV1,
  validationLetterV1,
  prepPackV1,
];

/** The newest version, unless one is named. */
export const findVersion = (code: string, version?: number): TemplateVersion | undefined =>
  TEMPLATE_VERSIONS.filter(
    (each) => each.code === code && each.version === (version ?? each.version),
  ).sort((one, other) => other.version - one.version)[0];
