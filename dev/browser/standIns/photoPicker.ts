import {limits} from '@foyer/contract';
import type {PhotoPicker} from '../../../src/context/deviceTypes';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Draws `file` on a canvas, scaled down to the photo limit. */
export async function drawImageFile(
  file: File,
): Promise<CanvasRenderingContext2D> {
  const image = await createImageBitmap(file);
  const scale = Math.min(
    1,
    limits.photoPixels / Math.max(image.width, image.height),
  );
  const canvas = Object.assign(document.createElement('canvas'), {
    width: image.width * scale,
    height: image.height * scale,
  });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return context;
}

export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const {canvas} = await drawImageFile(file);
    return {
      uri: canvas.toDataURL('image/jpeg', 0.8),
      width: canvas.width,
      height: canvas.height,
    };
  },
  appendPhoto: async (form, fieldName, {uri}) =>
    form.append(fieldName, await (await fetch(uri)).blob()),
  // A data URI holds the photo itself, so there is no file to delete.
  deletePhoto: async () => {},
};
