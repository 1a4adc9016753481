export { readGlance } from './read-glance';
