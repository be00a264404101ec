import { fitImageSize } from '../../src/domain/photos/fitImageSize';
import { createFakeMediaServices } from '../createFakeMediaServices';
import { createBrowserFiles } from './createBrowserFiles';
import { renderRoomScene } from './renderRoomScene';

const readBlob = async blob => new Uint8Array(await blob.arrayBuffer());

async function encodeImage(bytes, { maxSidePx, format }) {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const { widthPx, heightPx } = fitImageSize(
    { widthPx: bitmap.width, heightPx: bitmap.height },
    maxSidePx,
  );
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, widthPx, heightPx);
  const type = format === 'png' ? 'image/png' : 'image/jpeg';
  return readBlob(await canvas.convertToBlob({ type, quality: 0.82 }));
}

function promptForFiles(inputProperties) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file' }, inputProperties);
    input.onchange = () => resolve(Promise.all([...input.files].map(readBlob)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

function downloadFile({ fileName, mimeType, bytes }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
}

/** The media fakes for the preview: pickers open the file dialog and sharing downloads. */
export async function createBrowserMediaServices() {
  const services = createFakeMediaServices({
    files: await createBrowserFiles(),
    encodeImage,
    renderScene: renderRoomScene,
    promptForImages: () =>
      promptForFiles({ accept: 'image/*', multiple: true }),
    promptForDocument: async () => (await promptForFiles())[0],
    onShare: downloadFile,
  });
  const { controls } = services.imagePicker;
  controls.setNextSampleImages = count =>
    controls.setNextImages(
      Array.from({ length: count }, (_, index) => renderRoomScene(index + 1)),
    );
  return services;
}
