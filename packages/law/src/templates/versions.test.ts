import { STATE_CODES, SUPPORTED_STATES, TEMPLATE_KINDS, templateSchema } from '@evenhand/api';
import { describe, expect, test } from 'vitest';
import { interview } from '../../fixtures/templates';
import { courtsOf } from '../states';
import { templatesFor } from './catalog';
import { TEMPLATE_VERSIONS } from './versions';

describe.each(TEMPLATE_VERSIONS)(
  '$code, version $version',
  ({ code, version, states, examples }) => {
    const [home, ...others] = [...SUPPORTED_STATES, 'OH'].filter((state) => states.includes(state));
    const run = (answers, state = home) =>
      interview(code, answers, { state, templateVersion: version });

    test('keeps its released wording', async () => {
      const usual = run({}).text;
      const variants = [
        ...Object.entries(examples).map(([name, answers]) => [name, run(answers)]),
        ...others.map((state) => [state, run({}, state)]),
      ];
      const seen = usual.split('\n');
      const differences = variants.flatMap(([name, { text, errors }]) => {
        expect(errors).toEqual({});
        const lines = text.split('\n').filter((line) => !seen.includes(line));
        return lines.length > 0 ? `== Only in "${name}" ==\n${lines.join('\n')}` : [];
      });
      await expect(`${[usual, ...differences].join('\n\n')}\n`).toMatchFileSnapshot(
        `../../fixtures/wording/${code}-v${version}.txt`,
      );
    });

    test('asks each question once, and only after those that it depends on', () => {
      const { fields } = templateSchema.parse(run({}).template);
      fields.forEach((field, index) => {
        const earlier = fields.slice(0, index);
        expect(earlier.map(({ key }) => key)).not.toContain(field.key);
        for (const condition of [field, ...(field.options ?? [])].flatMap(
          ({ when = [] }) => when,
        )) {
          const { options } = earlier.find(({ key }) => key === condition.field);
          expect(options?.map(({ value }) => value) ?? [true, false]).toEqual(
            expect.arrayContaining(condition.is ?? []),
          );
        }
      });
    });

    test.each(Object.keys(examples))(
      'prints all that is written, with every box ticked, in "%s"',
      (name) => {
        const { fields } = run({}).template;
        const fill = {
          state: () => 'TX',
          zip: () => '77002',
          choices: ({ options }) => options.map(({ value }) => value),
        };
        const written = fields.filter(({ kind }) => kind.endsWith('text')).map(({ key }) => key);
        const { answers, text } = run({
          ...examples[name],
          ...Object.fromEntries(
            fields
              .filter(({ kind }) => fill[kind])
              .map((field) => [field.key, fill[field.kind](field)]),
          ),
          ...Object.fromEntries(written.map((key) => [key, `own_${key}_words`])),
        });
        expect(text).not.toMatch(/undefined|null|NaN|\bfalse\b|\[object/);
        expect(
          written.filter(
            (key) =>
              key in answers && !text.toLowerCase().includes(`own_${key.toLowerCase()}_words`),
          ),
        ).toEqual([]);
      },
    );
  },
);

test.each(STATE_CODES)(
  '%s has one template of each kind, and an answer only if it is covered',
  (state) => {
    const offered = templatesFor({ type: 'debt_lawsuit', state });
    expect(offered.map(({ kind }) => kind)).toEqual(TEMPLATE_KINDS);
    expect(offered.filter(({ available }) => !available).map(({ kind }) => kind)).toEqual(
      SUPPORTED_STATES.includes(state) ? [] : ['answer'],
    );
  },
);

test.each([
  ['CA', 'small_claims', false, /do not file an answer/],
  ['NY', 'nyc_civil', false, /do not file an answer/],
  ['IL', 'small_claims', true, /must appear/],
])('tells a small claims defendant in %s to go to court', (state, court, available, note) => {
  const [answer] = templatesFor({ type: 'small_claims', role: 'defendant', state, court });
  expect(answer).toMatchObject({ available, note: expect.stringMatching(note) });
});

test.each(SUPPORTED_STATES)('no warning in %s repeats the note that opens a template', (state) => {
  const offered = courtsOf(state).flatMap(({ key }) =>
    templatesFor({ type: 'debt_lawsuit', state, court: key }),
  );
  for (const { note, steps, fields } of offered)
    expect(
      [...steps, ...fields].flatMap(({ warnings = [] }) => warnings.map(({ text }) => text)),
    ).not.toContain(note);
});
