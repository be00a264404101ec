import { useDeferredValue, useMemo, useRef, useState } from 'react';
import ProjectDetailsSheet from '../../components/ProjectDetailsSheet';
import ProjectMenu from '../../components/ProjectMenu/ProjectMenu';
import Screen from '../../components/Screen';
import ImportSheets from '../../components/transfer/ImportSheets';
import { useArchiveImport } from '../../components/transfer/useArchiveImport';
import { ROUTES } from '../../constants/routes';
import { filterSummaries } from '../../domain/project/filterSummaries';
import { selectTags, setTagIncluded } from '../../domain/tags/tags';
import { useProGate } from '../../hooks/useProGate';
import { useProjectsStore, useTagsStore } from '../../hooks/useStores';
import ActiveFilters from './ActiveFilters';
import HomeHeader from './HomeHeader';
import NewProjectButton from './NewProjectButton';
import ProjectList from './ProjectList';
import TagFilterSheet from './TagFilterSheet';
import { useOpenProject } from './useOpenProject';

export default function HomeScreen({ navigation }) {
  const runWithAccess = useProGate();
  const summaries = useProjectsStore(state => state.summaries);
  const createProject = useProjectsStore(state => state.createProject);
  const tags = useTagsStore(state => state.tags);
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [selectedTagIds, setSelectedTagIds] = useState([]);
  const [openSheet, setOpenSheet] = useState(null);
  const [menuProjectId, setMenuProjectId] = useState(null);

  // A deleted tag leaves the filter, because it is no longer among `tags`.
  const filterTags = useMemo(
    () => selectTags(tags, selectedTagIds),
    [tags, selectedTagIds],
  );
  // Typing interrupts the render of the results, so the field never lags.
  const deferredQuery = useDeferredValue(query);
  const deferredTags = useDeferredValue(filterTags);
  const results = useMemo(
    () =>
      filterSummaries(summaries, {
        query: deferredQuery,
        tagIds: deferredTags.map(tag => tag.id),
      }),
    [summaries, deferredQuery, deferredTags],
  );

  const openProject = useOpenProject();
  const closeSheet = () => setOpenSheet(null);
  const scrollToTop = () =>
    listRef.current?.scrollToOffset({ offset: 0, animated: false });

  function changeQuery(nextQuery) {
    setQuery(nextQuery);
    scrollToTop();
  }

  function changeTag(tagId, isSelected) {
    setSelectedTagIds(tagIds => setTagIncluded(tagIds, tagId, isSelected));
    scrollToTop();
  }

  function clearTags() {
    setSelectedTagIds([]);
    scrollToTop();
  }

  function clearFilter() {
    setQuery('');
    clearTags();
  }

  const importFlow = useArchiveImport({ onImported: clearFilter });

  function createAndOpenProject(details) {
    closeSheet();
    clearFilter();
    navigation.navigate(ROUTES.editor, {
      projectId: createProject(details).id,
    });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <HomeHeader
          projectCount={summaries.length}
          resultCount={results.length}
          filterCount={filterTags.length}
          query={query}
          onChangeQuery={changeQuery}
          onOpenFilter={() => setOpenSheet('filter')}
          isOpeningFile={importFlow.isOpening}
          onImport={importFlow.pickFile}
          onOpenSettings={() => navigation.navigate(ROUTES.settings)}
        />
      }
    >
      {filterTags.length > 0 && (
        <ActiveFilters
          tags={filterTags}
          onRemove={tagId => changeTag(tagId, false)}
          onClear={clearTags}
        />
      )}
      <ProjectList
        ref={listRef}
        summaries={results}
        hasProjects={summaries.length > 0}
        query={deferredQuery}
        tagCount={deferredTags.length}
        onImport={importFlow.pickFile}
        onClearFilter={clearFilter}
        onOpenProject={openProject}
        onOpenMenu={setMenuProjectId}
      />
      <NewProjectButton
        onPress={() =>
          runWithAccess('newProject', () => setOpenSheet('newProject'))
        }
      />

      {openSheet === 'newProject' && (
        <ProjectDetailsSheet
          onSubmit={createAndOpenProject}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'filter' && (
        <TagFilterSheet
          filterTags={filterTags}
          resultCount={results.length}
          onChange={changeTag}
          onClear={clearTags}
          onClose={closeSheet}
        />
      )}
      <ImportSheets flow={importFlow} />
      <ProjectMenu
        projectId={menuProjectId}
        isVisible={menuProjectId !== null}
        onDuplicated={scrollToTop}
        onClose={() => setMenuProjectId(null)}
      />
    </Screen>
  );
}
