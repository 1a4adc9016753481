import { validationLetterV1 } from './letters/validation-v1';
import type { TemplateVersion } from './types';

/** Every version ever released. None is removed, since documents regenerate with their own. */
export const TEMPLATE_VERSIONS: TemplateVersion[] = [validationLetterV1];

/** The newest version, unless one is named. */
export const findVersion = (code: string, version?: number): TemplateVersion | undefined =>
  TEMPLATE_VERSIONS.filter(
    (each) => each.code === code && each.version === (version ?? each.version),
  ).sort((one, other) => other.version - one.version)[0];
