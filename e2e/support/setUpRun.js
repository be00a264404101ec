import { buildPreviewOnce } from './buildPreviewOnce';

export default async function setUpRun() {
  await buildPreviewOnce();
}
