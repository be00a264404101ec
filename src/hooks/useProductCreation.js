import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { ROUTES } from '../constants/routes';
import { createId } from '../utils/createId';
import { useStores } from './useStores';

/**
 * Returns a function that opens the form for a new product. When the user comes
 * back after saving it, `onCreated` receives the product.
 */
export function useProductCreation({ projectId, type, onCreated }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { catalog } = useStores();
  const pendingIdRef = useRef(null);

  useEffect(() => {
    const product =
      isFocused &&
      catalog.getState().products.find(({ id }) => id === pendingIdRef.current);
    if (product) {
      pendingIdRef.current = null;
      onCreated(product);
    }
  }, [catalog, isFocused, onCreated]);

  return function startCreation() {
    pendingIdRef.current ??= createId();
    navigation.navigate(ROUTES.productForm, {
      projectId,
      newProductId: pendingIdRef.current,
      requiredType: type,
    });
  };
}
