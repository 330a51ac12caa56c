import type { PickedImage } from '@/platform/interfaces/images';

const WIDTH = 800;
const HEIGHT = 600;

function drawFlower(x: number, y: number, color: string): string {
  const petals = [0, 60, 120, 180, 240, 300].map(
    (angle) => `<ellipse cy="-40" rx="21" ry="32" fill="${color}" transform="rotate(${angle})"/>`,
  );
  return `<path d="M${x} ${y}Q400 330 400 420" fill="none" stroke="#3F8F62" stroke-width="8"/>
    <g transform="translate(${x} ${y})">${petals.join('')}<circle r="20" fill="#8F5600"/></g>`;
}

const SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" viewBox="0 0 ${WIDTH} ${HEIGHT}">
  <rect width="800" height="600" fill="#DDF0EC"/>
  <circle cx="400" cy="270" r="235" fill="#FFF6DF"/>
  <rect y="490" width="800" height="110" fill="#E2B483"/>
  <ellipse cx="400" cy="540" rx="110" ry="14" fill="#C9975F"/>
  ${drawFlower(285, 230, '#FF9BB8')}${drawFlower(515, 235, '#FFAB7D')}${drawFlower(402, 150, '#FFC55C')}
  <path d="M362 360h76c-8 50 46 70 42 125c-2 35-25 55-45 55h-70c-20 0-43-20-45-55c-4-55 50-75 42-125z" fill="#0C6B66"/>
</svg>`;

/** A vase of flowers. */
export const SAMPLE_PICTURE: PickedImage = {
  uri: `data:image/svg+xml;base64,${btoa(SVG)}`,
  width: WIDTH,
  height: HEIGHT,
};

/** Needs a browser. The server accepts no SVG. */
export async function encodeAsJpeg(uri: string): Promise<Blob> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const canvas = new OffscreenCanvas(image.naturalWidth, image.naturalHeight);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
}
