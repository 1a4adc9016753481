import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { FILLABLE_FORMS } from '@evenhand/law';
import { StartupError } from '../settings';

/** The path of each court form's blank, by the form's number. */
export type CourtForms = ReadonlyMap<string, string>;

const bare = (name: string) => name.toLowerCase().replace(/[^a-z\d]/g, '');

const listFiles = (folder: string) => {
  try {
    return readdirSync(folder).map((name) => resolve(folder, name));
  } catch {
    throw new StartupError(
      'Check the settings: COURT_FORMS_DIR must be a folder that can be read.',
    );
  }
};

/** `sc100.pdf`, as the court names it, and `CA-SC-100.pdf` are both the blank of SC-100. */
export const findCourtForms = (folder: string | undefined): CourtForms => {
  const paths = folder ? listFiles(folder) : [];
  return new Map(
    FILLABLE_FORMS.flatMap((form) =>
      paths
        .filter((path) => bare(path).endsWith(bare(`${form}.pdf`)))
        .map((path) => [form, path] as const),
    ),
  );
};
