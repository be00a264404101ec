import { memoIgnoringHandlers } from '../../components/memoIgnoringHandlers';
import CutList from './CutList';
import FirstCutSheet from './FirstCutSheet';
import { useCutSheet } from './useCutSheet';
import { useFirstCut } from './useFirstCut';

/** One product's cuts and their long-press menu. */
function CutSheetBody({ project, productId, ...listProps }) {
  const sheet = useCutSheet(project, productId);
  const firstCut = useFirstCut(project.id, sheet.rollPlan);
  return (
    <>
      <CutList
        sheet={sheet}
        onOpenCutMenu={firstCut.openMenu}
        onToggleFirstCut={firstCut.toggleFirstCut}
        {...listProps}
      />
      {firstCut.menuCut && (
        <FirstCutSheet
          sheet={sheet}
          cut={firstCut.menuCut}
          onToggleFirstCut={firstCut.toggleFirstCut}
          onClose={firstCut.closeMenu}
        />
      )}
    </>
  );
}

export default memoIgnoringHandlers(CutSheetBody);
