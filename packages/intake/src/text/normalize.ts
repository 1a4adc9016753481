import { withFewAccents } from '@evenhand/api';
import { withPlainBoxes } from './check-boxes';

export const normalize = (text: string) =>
  withPlainBoxes(withFewAccents(text))
    // NFKC alone would turn "$50¹" into "$501", and "1½" into "11⁄2".
    .replace(/(?<=[\d.,%])[¹²³⁰⁴-⁹]{1,3}/g, '')
    .replace(/(?<=\d)(?=[¼-¾⅐-⅞])/g, ' ')
    .normalize('NFKC')
    .replaceAll('⁄', '/')
    .replace(/\r\n?|[\v\f\u2028\u2029]/g, '\n')
    .replace(/\u00ad(?= ?\n|$)|\u2010/g, '-')
    // Symbol fonts keep their bullets and check boxes among the private-use characters.
    .replace(/(?<!\S)\p{Co}(?!\S)/gu, '•')
    .replace(/(?![\t\n])[\p{Cc}\p{Cf}\p{Co}\p{Cs}\ufffc-\uffff]/gu, '')
    // A figure typed on a blank, as in "$__25___".
    .replace(/(?<![^\s$(])_{1,40} ?(\d[\d,.]{0,15}) ?_{0,40}(?<! )/g, '$1')
    .split('\n')
    .map((line) => line.trim().replace(/[ \t]{2,}/g, (gap) => (gap.includes('\t') ? '\t' : ' ')))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
