export { default } from './[id]/edit';
