export { DirectMessageSettings } from './DirectMessageSettings';
export { LinkedText } from './LinkedText';
