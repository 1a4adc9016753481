// The reviewer's stages, without its weights, for the tools that train and measure it.
export { createReviewer } from './create-reviewer';
export { BIAS, createClassifier, featureValueOf, type Weights } from './model/classifier';
export { emitFeatures, FAMILY, type Family, type Wording } from './model/features';
export { ONLINE_OUTPUTS, OUTPUT_INDEX, PLATFORM_TOPICS, type Output } from './model/outputs';
export { createWordingReader, mirrored } from './model/wordings';
export { createWordReader } from './model/words';
export { splitContract } from './text/clauses';
export { reflow } from './text/reflow';
export { indexSkeleton, skeletonOf } from './text/skeleton';
export { cut, overlapOf, type Span } from './text/span';
export { readViewpoint } from './viewpoint/read-viewpoint';
export { sidesOf } from './viewpoint/sides';
export { ACTOR, firstSubjectOf } from './model/grammar';
