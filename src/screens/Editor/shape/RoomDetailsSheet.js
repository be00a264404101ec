import { useState } from 'react';
import { View } from 'react-native';
import { string } from 'yup';
import FormSheet from '../../../components/FormSheet';
import LengthField from '../../../components/LengthField';
import SectionTitle from '../../../components/SectionTitle';
import TextField from '../../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { createRoomName } from '../../../domain/plan/addRoom';
import { createRefusal, validateName } from '../../../domain/plan/refusals';
import { updateRoomDetails } from '../../../domain/plan/roomEdits';
import { findRoom } from '../../../domain/plan/walls';
import QuickPicks from './QuickPicks';
import { useEditForm } from './useEditForm';
import { useInitialPlan } from './useInitialPlan';

const MAX_WALL_HEIGHT_MM = 20000;
const ROOM_NAMES = [
  'Living room',
  'Kitchen',
  'Bedroom',
  'Bathroom',
  'Hall',
  'Dining room',
  'Office',
  'Closet',
  'Laundry',
  'Landing',
];
const RULES = {
  name: string().test('name', (name = '', context) => {
    const errorCode = validateName(name);
    return (
      errorCode === null ||
      context.createError({ message: createRefusal(errorCode).message })
    );
  }),
  note: string().max(MAX_NOTE_LENGTH, createRefusal('noteTooLong').message),
};

export default function RoomDetailsSheet({
  projectId,
  selection,
  onSelect,
  onClose,
}) {
  const plan = useInitialPlan(projectId);
  const [{ roomId }] = useState(selection);
  const room = findRoom(plan, roomId);
  const form = useEditForm({
    projectId,
    plan,
    lengths: {
      wallHeightMm: { initialMm: room.wallHeightMm, maxMm: MAX_WALL_HEIGHT_MM },
    },
    initialValues: {
      name: room.name,
      note: room.note ?? '',
      levelId: room.levelId,
    },
    rules: RULES,
    edit: (current, values) =>
      updateRoomDetails(current, { roomId, ...values }),
    onSaved(result) {
      onClose();
      if (findRoom(result.plan, roomId).levelId !== room.levelId) {
        onSelect(null);
      }
    },
  });
  const { formik, values } = form;

  function pickName(name) {
    const others = plan.rooms.filter(other => other !== room);
    const isTaken = others.some(other => other.name === name);
    formik.setFieldValue(
      'name',
      isTaken ? createRoomName({ rooms: others }, name, 2) : name,
    );
  }

  const findLevel = name => plan.levels.find(level => level.name === name);
  const heightProps = form.getLengthProps('wallHeightMm');
  return (
    <FormSheet title="Room details" formik={formik} onClose={onClose}>
      <TextField
        label="Name"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={formik.submitForm}
        {...form.getTextProps('name')}
      />
      <QuickPicks
        names={ROOM_NAMES}
        isSelected={name => values.name.replace(/ \d+$/, '') === name}
        onPick={pickName}
      />
      <LengthField
        label="Wall height"
        {...heightProps}
        error={heightProps.error ?? form.refusalMessage}
      />
      <TextField
        label="Existing floor and subfloor"
        placeholder="Such as carpet on plywood, to be removed"
        multiline
        {...form.getTextProps('note')}
      />
      {plan.levels.length > 1 && (
        <View>
          <SectionTitle>Level</SectionTitle>
          <QuickPicks
            names={plan.levels.map(level => level.name)}
            isSelected={name => findLevel(name).id === values.levelId}
            onPick={name => formik.setFieldValue('levelId', findLevel(name).id)}
          />
        </View>
      )}
    </FormSheet>
  );
}
