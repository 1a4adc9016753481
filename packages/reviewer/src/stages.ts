// The reviewer's stages, without its weights, for the tools that train and measure it.
export { createReviewer } from './create-reviewer';
export { createClassifier, featureValue, sigmoid, type Weights } from './model/classifier';
export { emitFeatures, type Wording } from './model/features';
export { OUTPUT_INDEX, OUTPUTS, type Output } from './model/outputs';
export { createWordingReader } from './model/wordings';
export { createWordReader } from './model/words';
export { splitContract } from './text/clauses';
export { reflow } from './text/reflow';
export { indexSkeleton, skeletonOf } from './text/skeleton';
export { cut, overlapOf, type Span } from './text/span';
export { readViewpoint } from './viewpoint/read-viewpoint';
export { oppositeSides, sidesOf } from './viewpoint/sides';
