import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  addPhoto: 'Añadir una foto',
  takePhoto: 'Hacer una foto',
  chooseFromLibrary: 'Elegir de la galería',
  useLastPhoto: 'Usar la foto de hace un momento',
  cameraDeniedTitle: 'El acceso a la cámara está desactivado',
  cameraDeniedMessage:
    'Permite que Porchlight use la cámara en Ajustes o elige una foto de tu galería.',
  pickFailed: 'No se pudo añadir esta foto. Prueba con otra.',
  notLoaded: '{{label}}, sin cargar',
  loadFailed: 'No se pudo cargar esta foto. Puede que no tengas conexión o que se haya eliminado.',
  position: 'Foto {{number}} de {{total}}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
};
