import FigureRow from './FigureRow';

export default function BackupContents({
  projectCount,
  photoCount,
  productCount,
  tagCount,
}) {
  return (
    <FigureRow
      figures={[
        { count: projectCount, label: 'project' },
        { count: photoCount, label: 'photo' },
        { count: productCount, label: 'product' },
        { count: tagCount, label: 'tag' },
      ]}
    />
  );
}
