import FormSheet from '../../../components/FormSheet';
import TextField from '../../../components/TextField';
import { addLevel, renameLevel } from '../../../domain/plan/levelEdits';
import QuickPicks from './QuickPicks';
import { useEditForm } from './useEditForm';
import { useInitialPlan } from './useInitialPlan';

const LEVEL_NAMES = [
  'Upstairs',
  'Basement',
  'Ground floor',
  'Second floor',
  'Third floor',
  'Attic',
];

/** Renames `level`, or adds a level if it is null. */
export default function LevelNameSheet({ projectId, level, onSaved, onClose }) {
  const plan = useInitialPlan(projectId);
  const unusedNames = LEVEL_NAMES.filter(name =>
    plan.levels.every(other => other.name !== name),
  );
  const form = useEditForm({
    projectId,
    plan,
    initialValues: { name: level?.name ?? unusedNames[0] ?? '' },
    edit: (current, { name }) =>
      level
        ? renameLevel(current, { levelId: level.id, name })
        : addLevel(current, { name }),
    onSaved,
  });
  const { formik } = form;
  return (
    <FormSheet
      title={level ? 'Rename level' : 'New level'}
      formik={formik}
      onClose={onClose}
    >
      <TextField
        label="Name"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={formik.submitForm}
        {...form.getTextProps('name')}
        error={form.refusalMessage}
      />
      <QuickPicks
        names={unusedNames}
        isSelected={name => name === form.values.name}
        onPick={name => formik.setFieldValue('name', name)}
      />
    </FormSheet>
  );
}
