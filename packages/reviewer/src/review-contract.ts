import { createReviewer } from './create-reviewer';
import { createClassifier } from './model/classifier';
import weights from './model/weights.json';

export const reviewContract = createReviewer(createClassifier(weights));
