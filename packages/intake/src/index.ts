export { createIntake, type Intake } from './create-intake';
export { tidyPages } from './text/tidy-pages';
