import { useFormik } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { useDeferredValue, useMemo, useState } from 'react';
import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import { submitFormOrWarn } from '../../components/form/submitFormOrWarn';
import IconButton from '../../components/IconButton';
import { showNotice } from '../../components/messages';
import ProductPickerSheet from '../../components/ProductPickerSheet';
import ProductRow from '../../components/products/ProductRow';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { ROUTES } from '../../constants/routes';
import { isRollProduct } from '../../domain/products/isRollProduct';
import { assignProduct, findProduct } from '../../domain/products/productEdits';
import {
  createStairs,
  DEFAULT_STAIRS_SIZES,
} from '../../domain/stairs/createStairs';
import {
  addStairs,
  deleteStairs,
  findStairs,
  restoreStairs,
  suggestStairsName,
  updateStairs,
} from '../../domain/stairs/stairsEdits';
import {
  createStairsFormSchema,
  previewStairsFormValues,
  resolveStairsFormValues,
  toStairsFormValues,
} from '../../domain/stairs/stairsForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePlanEditor } from '../../hooks/usePlanEditor';
import { useProject } from '../../hooks/useProject';
import { useUnits } from '../../hooks/useUnits';
import { collectFormErrors } from '../../utils/collectFormErrors';
import StairsDetailFields from './StairsDetailFields';
import StairsPieces from './StairsPieces';
import StairsPreview from './StairsPreview';
import StairsSizeFields from './StairsSizeFields';

export default function StairsScreen({ navigation, route: { params } }) {
  const { projectId, stairsId, levelId } = params;
  const { name, plan } = useProject(projectId);
  const { applyEdit } = usePlanEditor(projectId);
  const units = useUnits();
  const [stairs] = useState(
    () =>
      findStairs(plan, stairsId) ??
      createStairs({
        name: suggestStairsName(plan),
        ...DEFAULT_STAIRS_SIZES[units],
      }),
  );
  const isNew = stairs.id !== stairsId;
  const [product, setProduct] = useState(() =>
    findProduct(plan, stairs.productId),
  );
  const [isPickingProduct, setIsPickingProduct] = useState(false);

  const formik = useFormik({
    initialValues: toStairsFormValues(stairs, units),
    validate: values =>
      collectFormErrors(createStairsFormSchema(values, units), values),
    onSubmit: save,
  });
  const productId = product?.id ?? null;
  const { leaveScreen, guardProps } = useDiscardGuard(
    formik.dirty || productId !== stairs.productId,
  );
  // The field shows a key first, and the drawing renders in the background.
  const previewValues = useDeferredValue(formik.values);
  const preview = useMemo(() => {
    const fields = previewStairsFormValues(stairs, previewValues, units);
    return fields && { ...stairs, ...fields };
  }, [previewValues, stairs, units]);

  async function save(values) {
    if (!navigation.isFocused()) {
      return;
    }
    const changes = resolveStairsFormValues(stairs, values, units);
    const { errorCode, savedId } = applyEdit(currentPlan => {
      const result = isNew
        ? addStairs(currentPlan, { levelId, ...changes })
        : updateStairs(currentPlan, { stairsId, changes });
      return result.errorCode
        ? result
        : {
            ...assignProduct(result.plan, {
              product,
              stairsIds: [result.stairsId],
            }),
            savedId: result.stairsId,
          };
    });
    if (!errorCode) {
      const selection = { kind: 'stairs', stairsId: savedId };
      leaveScreen(() =>
        navigation.popTo(ROUTES.editor, { projectId, selection }),
      );
    }
  }

  function remove() {
    applyEdit(currentPlan => deleteStairs(currentPlan, { stairsId }));
    showNotice(`${stairs.name} deleted`, {
      label: 'Undo',
      onPress: () =>
        applyEdit(currentPlan => restoreStairs(currentPlan, stairs)),
    });
    navigation.goBack();
  }

  return (
    <Screen
      title="Stairs"
      subtitle={name}
      actions={
        !isNew && (
          <IconButton
            icon={Trash}
            label="Delete stairs"
            variant="header"
            onPress={() => leaveScreen(remove)}
          />
        )
      }
      footer={
        <Button
          label={isNew ? 'Add to plan' : 'Save stairs'}
          onPress={() => submitFormOrWarn(formik)}
        />
      }
    >
      <StairsPreview
        stairs={preview}
        initialStairs={stairs}
        product={product}
      />
      <StairsSizeFields formik={formik} />
      <Section>
        <ProductRow
          product={product}
          {...(!product && { title: 'Choose a product' })}
          hasChevron
          onPress={() => setIsPickingProduct(true)}
        />
      </Section>
      <StairsDetailFields formik={formik} />
      {preview && product && isRollProduct(product) && (
        <StairsPieces stairs={preview} product={product} />
      )}
      <ProductPickerSheet
        projectId={projectId}
        isVisible={isPickingProduct}
        isOptional={product !== null}
        selectedProductId={productId}
        onSelect={setProduct}
        onClose={() => setIsPickingProduct(false)}
      />
      <DiscardGuard {...guardProps} />
    </Screen>
  );
}
