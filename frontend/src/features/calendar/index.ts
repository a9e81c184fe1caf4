export { UpNextRow, UpNextSection, UpNextStrip } from './up-next';
