export { compareRevisions } from './compare-revisions';
