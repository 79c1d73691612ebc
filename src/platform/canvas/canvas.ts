export { InkCanvas } from './InkCanvas';
export { photographWriting } from './photographWriting';
