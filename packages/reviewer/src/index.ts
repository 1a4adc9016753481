export type { Review, ReviewRequest } from './create-reviewer';
export type { Lead } from './findings/leads';
export { reviewContract } from './review-contract';
