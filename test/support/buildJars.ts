export { buildOutdatedJars as default } from '../../dev/javaBuild';
