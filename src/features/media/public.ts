export { MediaImage } from './MediaImage';
export { useImagePicker } from './useImagePicker';
