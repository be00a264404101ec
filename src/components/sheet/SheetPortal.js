import {
  NavigationContext,
  NavigationRouteContext,
  useIsFocused,
} from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';
import { SheetsContext } from './SheetHost';

/** Hands its props to the SheetHost while it is mounted and its screen is in front. */
export default function SheetPortal(props) {
  const id = useId();
  const { showSheet, closeSheet } = useContext(SheetsContext).getState();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (isFocused) {
      showSheet(id, { ...props, navigation, route });
    }
  }, [id, isFocused, navigation, props, route, showSheet]);

  useLayoutEffect(
    () => (isFocused ? () => closeSheet(id) : undefined),
    [closeSheet, id, isFocused],
  );

  return null;
}
