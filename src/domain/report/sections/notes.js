import { createHeading, createParagraphs } from '../layout/blocks';
import { createLine, stackLines } from '../layout/text';

export function createNotesSection({ project, page: { contentWidthPx } }) {
  const roomBlocks = project.plan.rooms
    .filter(room => room.note?.trim())
    .flatMap(room => [
      {
        ...stackLines([createLine(room.name, 'strong')], contentWidthPx),
        gapPx: 8,
        isKeptWithNext: true,
      },
      ...createParagraphs(room.note, 'body', contentWidthPx),
    ]);
  const blocks = [
    ...createParagraphs(project.notes ?? '', 'body', contentWidthPx),
    ...roomBlocks,
  ];
  return blocks.length > 0
    ? [createHeading('Notes', null, contentWidthPx), ...blocks]
    : [];
}
