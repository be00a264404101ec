import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ActivityIndicator, useWindowDimensions } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { colors, sizes } from '../../constants/theme';
import { selectTags } from '../../domain/tags/tags';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useEntitlement } from '../../hooks/useEntitlement';
import { useProGate } from '../../hooks/useProGate';
import { useStores, useTagsStore } from '../../hooks/useStores';
import Banner from '../Banner';
import Chip from '../Chip';
import ListRow from '../ListRow';
import { showError, showNotice } from '../messages';
import { PROJECT_ERROR_MESSAGES } from '../projectErrorMessages';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';
import TagChips from '../tags/TagChips';
import ProjectMenuHeader from './ProjectMenuHeader';

// The margins, icon, title and chevron of the Tags row.
const TAGS_ROW_FIXED_WIDTH_PX = 180;
const DUPLICATE_ERROR_MESSAGES = {
  diskFull:
    "There isn't enough space on this device for a copy. Free some up and try again.",
  writeFailed: 'The copy could not be saved. Nothing was changed.',
};

/** `project` is undefined until its record has loaded, and stays so with an `errorCode`. */
export default function ProjectActionsSheet({
  summary,
  project,
  errorCode,
  onOpenPage,
  onDuplicated,
  onClose,
}) {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { duplicateProject } = useStores().projects.getState();
  const { isPro } = useEntitlement();
  const runWithAccess = useProGate();
  const allTags = useTagsStore(state => state.tags);

  const [duplicate, isDuplicating] = useAsyncAction(async () => {
    const result = await duplicateProject(summary.id);
    if (result.errorCode) {
      showError(DUPLICATE_ERROR_MESSAGES[result.errorCode]);
      return;
    }
    onClose();
    onDuplicated?.();
    showNotice(`Created “${result.project.name}”`);
  });

  function openScreen(routeName) {
    onClose();
    navigation.navigate(routeName, { projectId: summary.id });
  }

  const createRowProps = (title, onPress) => ({
    title,
    'aria-label': title,
    onPress: () => project && !isDuplicating && onPress(),
  });
  const deleteRow = (
    <ListRow
      icon={Trash2}
      title="Delete"
      isDestructive
      onPress={() => !isDuplicating && onOpenPage('delete')}
    />
  );

  return (
    <Sheet
      isVisible
      title="Project menu"
      onClose={onClose}
      header={
        <ProjectMenuHeader
          summary={summary}
          project={project}
          isUnreadable={Boolean(errorCode)}
          onClose={onClose}
        />
      }
    >
      {errorCode ? (
        <>
          <Banner
            tone="amber"
            icon={CircleAlert}
            title="Can't open this project"
            message={PROJECT_ERROR_MESSAGES[errorCode]}
          />
          {deleteRow}
        </>
      ) : (
        <RowGroup>
          <ListRow
            icon={Pencil}
            {...createRowProps('Rename', () => onOpenPage('rename'))}
          />
          <ListRow
            icon={Copy}
            trailing={
              isDuplicating && <ActivityIndicator color={colors.action} />
            }
            {...createRowProps('Duplicate', () =>
              runWithAccess('newProject', duplicate),
            )}
          />
          <ListRow
            icon={Tag}
            hasChevron
            trailing={
              <TagChips
                tags={selectTags(allTags, summary.tagIds)}
                widthPx={
                  Math.min(width, sizes.maxSheetWidth) - TAGS_ROW_FIXED_WIDTH_PX
                }
              />
            }
            {...createRowProps('Tags', () => onOpenPage('tags'))}
          />
          <ListRow
            icon={ImageIcon}
            hasChevron
            value={summary.photoCount || undefined}
            {...createRowProps('Photos', () => openScreen(ROUTES.photos))}
          />
          <ListRow
            icon={FileText}
            hasChevron
            trailing={!isPro && <Chip label="Pro" tone="purple" icon={Lock} />}
            {...createRowProps('Report', () =>
              runWithAccess('report', () => openScreen(ROUTES.report)),
            )}
          />
          <ListRow
            icon={Share2}
            {...createRowProps('Share project', () => onOpenPage('share'))}
          />
          {deleteRow}
        </RowGroup>
      )}
    </Sheet>
  );
}
