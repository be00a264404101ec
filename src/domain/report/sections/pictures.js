import { findRoom } from '../../plan/walls';
import { createHeading } from '../layout/blocks';
import { markup } from '../layout/markup';
import { splitIntoRows } from '../layout/splitIntoRows';
import { createLine, stackLines } from '../layout/text';

const GAP_PX = 12;
const CAPTION_GAP_PX = 4;

function createPictureRow(pictures, { widthPx, heightPx }) {
  const captions = pictures.map(({ lines }) => stackLines(lines, widthPx));
  const renderPicture = ({ dataUri }, index) =>
    markup`<div style="width:${widthPx}px"><div class="picture" style="height:${heightPx}px;margin-bottom:${CAPTION_GAP_PX}px"><img alt="" src="${dataUri}"></div>${captions[index].content}</div>`;
  return {
    content: markup`<div style="display:flex;gap:${GAP_PX}px">${pictures.map(renderPicture)}</div>`,
    heightPx:
      heightPx +
      CAPTION_GAP_PX +
      Math.max(...captions.map(caption => caption.heightPx)),
  };
}

function createPictureSection({
  title,
  pictures,
  columnCount,
  heightPx,
  page,
}) {
  if (pictures.length === 0) {
    return [];
  }
  const widthPx = Math.floor(
    (page.contentWidthPx - GAP_PX * (columnCount - 1)) / columnCount,
  );
  return [
    createHeading(title, null, page.contentWidthPx),
    ...splitIntoRows(pictures, columnCount).map((row, index) => ({
      ...createPictureRow(row, { widthPx, heightPx }),
      gapPx: index === 0 ? 0 : GAP_PX,
    })),
  ];
}

export function createSnapshotsSection({ images, page }) {
  const isSingle = images.snapshots.length === 1;
  return createPictureSection({
    title: isSingle ? '3D view' : '3D views',
    pictures: images.snapshots.map(({ dataUri }) => ({ dataUri, lines: [] })),
    columnCount: isSingle ? 1 : 2,
    heightPx: isSingle ? 440 : 340,
    page,
  });
}

export function createPhotosSection({ images, project, page }) {
  return createPictureSection({
    title: 'Photos',
    pictures: images.photos.map(({ dataUri, roomId, caption }) => ({
      dataUri,
      lines: [
        createLine(findRoom(project.plan, roomId)?.name, 'strong'),
        createLine(caption, 'detail'),
      ],
    })),
    columnCount: 3,
    heightPx: 256,
    page,
  });
}
