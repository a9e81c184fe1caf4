export { UpNextSection, UpNextStrip } from './up-next';
