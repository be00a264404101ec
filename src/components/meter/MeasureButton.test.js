import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { advanceTime, renderComponent } from '../../../test/renderApp';
import Button from '../Button';
import Sheet from '../Sheet';
import MeasureButton from './MeasureButton';
import MeterOverlay from './MeterOverlay';
import MeterTarget from './MeterTarget';

function WallSelector({ onReading }) {
  const [wallId, setWallId] = useState('A');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button label="Select B" onPress={() => setWallId('B')} />
      <Button label="Deselect" onPress={() => setWallId(null)} />
      <Button label="Door" onPress={() => setIsSheetVisible(true)} />
      <Sheet isVisible={isSheetVisible} title="Door" />
      {wallId && (
        <MeterTarget
          targetId={wallId}
          onReading={(lengthMm, options) =>
            onReading({ wallId, lengthMm, ...options })
          }
        />
      )}
      {wallId && <MeasureButton />}
      <MeterOverlay />
    </>
  );
}

let onReading, services;
const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));
const runControl = (name, ...args) =>
  act(() => services.bluetooth.controls[name](...args));

async function renderWithMeter(deviceId = 'boschGlm50') {
  onReading = jest.fn();
  const stores = await renderComponent(<WallSelector onReading={onReading} />, {
    settings: { units: 'metric', meter: { deviceId, name: 'Meter' } },
  });
  services = stores.services;
  stores.meter.getState().setIsForeground(true);
  await advanceTime(500);
}

describe('with a Bosch meter', () => {
  beforeEach(() => renderWithMeter());

  test('Measure takes the next reading into the selected wall', () => {
    pressButton('Measure');
    runControl('fireDistance', 3.215);
    expect(onReading.mock.calls).toEqual([
      [{ wallId: 'A', lengthMm: 3215, isContinuous: false }],
    ]);
  });

  test('an applied reading is shown', () => {
    runControl('fireDistance', 3.215);
    expect(screen.getByText('3215 mm')).toBeTruthy();
  });

  test('an applied reading plays the success haptic', () => {
    runControl('fireDistance', 3.215);
    expect(services.haptics.controls.playedEffects).toEqual(['success']);
  });

  test('a refused edit is not shown as applied', () => {
    onReading.mockReturnValue({ errorCode: 'wallsCross' });
    runControl('fireDistance', 3.215);
    expect(screen.queryByText('3215 mm')).toBeNull();
  });

  test('a shot after Cancel is not applied', () => {
    pressButton('Measure');
    pressButton('Cancel measuring');
    runControl('fireDistance', 3.215);
    expect(onReading).not.toHaveBeenCalled();
  });

  test('a pending reading does not go to a wall selected afterwards', () => {
    pressButton('Measure');
    pressButton('Select B');
    runControl('fireDistance', 3.215);
    expect(onReading).not.toHaveBeenCalled();
  });

  test('Measure on the new wall accepts the next reading', () => {
    pressButton('Measure');
    pressButton('Select B');
    pressButton('Measure');
    runControl('fireDistance', 3.215);
    expect(onReading.mock.calls).toMatchObject([[{ wallId: 'B' }]]);
  });

  test('a shot does not change the wall behind an open sheet', () => {
    pressButton('Door');
    runControl('fireDistance', 0.9);
    expect(onReading).not.toHaveBeenCalled();
  });

  test('a reading with no wall selected is reported', () => {
    pressButton('Deselect');
    runControl('fireDistance', 3.215);
    expect(screen.getByText(/Select a wall first/)).toBeTruthy();
  });

  test.each([0.049, 100.001])('%d m is refused with the range', lengthM => {
    runControl('fireDistance', lengthM);
    expect(onReading).not.toHaveBeenCalled();
    expect(screen.getByText(/50 mm to 100 m/)).toBeTruthy();
  });

  test.each([0.05, 100])('%d m is accepted', lengthM => {
    runControl('fireDistance', lengthM);
    expect(onReading).toHaveBeenCalledTimes(1);
  });

  test('an area is reported as the wrong mode', () => {
    runControl('fireArea', 12);
    expect(screen.getByText('The meter is in the wrong mode')).toBeTruthy();
  });

  test('Measure keeps waiting after a failed shot', async () => {
    pressButton('Measure');
    runControl('fireError');
    await advanceTime(5000);
    expect(screen.getByText("Press the meter's button")).toBeTruthy();
  });

  test('a disconnect during Measure is reported', () => {
    pressButton('Measure');
    runControl('dropConnection');
    expect(screen.getByText('The meter disconnected')).toBeTruthy();
  });

  test('a disconnect ends Measure', () => {
    pressButton('Measure');
    runControl('dropConnection');
    expect(screen.getByRole('button', { name: 'Measure' })).toBeTruthy();
  });

  test('continuous measuring is passed on with each reading', () => {
    fireEvent.press(screen.getByRole('switch'));
    runControl('fireDistance', 3);
    expect(onReading.mock.calls).toMatchObject([[{ isContinuous: true }]]);
  });
});

describe('a Leica reading with an unexpected unit code', () => {
  beforeEach(async () => {
    await renderWithMeter('leicaD2');
    runControl('fireArea', 12);
  });

  test('is not applied by itself', () => {
    expect(onReading).not.toHaveBeenCalled();
  });

  test('is applied when confirmed', () => {
    pressButton('Use reading');
    expect(onReading.mock.calls).toMatchObject([[{ lengthMm: 12000 }]]);
  });

  test('is dropped when another wall is selected', () => {
    pressButton('Select B');
    expect(screen.queryByText('Use reading')).toBeNull();
  });
});
