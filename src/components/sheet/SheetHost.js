// Sheets are drawn here, above the navigator, and not in a native Modal: iOS
// presents one modal at a time, so a modal sheet could not open another sheet, a
// picker or the share sheet, and it would cover flash messages.
import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import SheetView from './SheetView';

export const SheetsContext = createContext(null);

function createSheetsStore() {
  let nextKey = 0;
  return createStore((set, get) => {
    const updateOpenSheet = (id, changes) =>
      set({
        sheets: get().sheets.map(sheet =>
          sheet.id === id && sheet.isOpen ? { ...sheet, ...changes } : sheet,
        ),
      });
    return {
      sheets: [],
      showSheet(id, props) {
        if (get().sheets.some(sheet => sheet.id === id && sheet.isOpen)) {
          updateOpenSheet(id, { props });
        } else {
          nextKey += 1;
          set({
            sheets: [
              ...get().sheets,
              { key: nextKey, id, props, isOpen: true },
            ],
          });
        }
      },
      /** The sheet keeps its last props while it slides away. */
      closeSheet: id => updateOpenSheet(id, { isOpen: false }),
      removeSheet: key =>
        set({ sheets: get().sheets.filter(sheet => sheet.key !== key) }),
    };
  });
}

export default function SheetHost({ children }) {
  const [store] = useState(createSheetsStore);
  const { sheets, removeSheet } = useStore(store);
  const topSheet = sheets.filter(sheet => sheet.isOpen).at(-1);
  return (
    <SheetsContext value={store}>
      <View
        aria-hidden={topSheet !== undefined}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      {sheets.map(sheet => (
        <View
          key={sheet.key}
          aria-hidden={sheet !== topSheet}
          // If flattened, the library's zIndex would cover the flash messages.
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <SheetView
            {...sheet.props}
            isOpen={sheet.isOpen}
            onHidden={() => removeSheet(sheet.key)}
          />
        </View>
      ))}
    </SheetsContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
