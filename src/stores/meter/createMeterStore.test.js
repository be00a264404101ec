import { createFakeServices } from '../../../dev/createFakeServices';
import {
  encodeBoschEvent,
  encodeBoschHeartbeat,
  encodeLeicaDistance,
  encodeLeicaUnit,
  LEICA_UNIT_CODES,
} from '../../../dev/meterFrames';
import { createTestStores } from '../../../test/createTestStores';
import { CHARACTERISTIC_UUIDS as UUIDS } from '../../domain/meter/meterUuids';

const CONNECT_DURATION_MS = 500;
const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

let stores, controls, events;
const getState = () => stores.meter.getState();
const listFoundIds = () => getState().foundMeters.map(meter => meter.deviceId);

async function startApp(services) {
  stores = await createTestStores({ services });
  controls = services.bluetooth.controls;
  events = [];
  stores.meter.subscribe(({ lastEvent }, previous) => {
    if (lastEvent !== previous.lastEvent) {
      events.push(lastEvent);
    }
  });
  getState().setIsForeground(true);
  await advanceTime(CONNECT_DURATION_MS);
}

async function scan(deviceIds) {
  controls.setNearbyDeviceIds(deviceIds);
  await getState().startScan();
  await advanceTime(0);
}

async function pair(deviceId) {
  await scan([deviceId]);
  getState().pairMeter(getState().foundMeters[0]);
  await advanceTime(CONNECT_DURATION_MS);
}

beforeEach(() => {
  jest.useFakeTimers();
  return startApp(createFakeServices());
});

afterEach(() => stores.dispose());

describe('scanning', () => {
  test('Bluetooth is not used until a meter is needed', () => {
    expect(controls.getListenerCounts().state).toBe(0);
  });

  test('lists only meters, strongest signal first', async () => {
    await scan(['boschGlm5027', 'speaker', 'leicaD2', 'boschGlm50']);
    expect(listFoundIds()).toEqual(['leicaD2', 'boschGlm50', 'boschGlm5027']);
  });

  test('lists a repeated advertisement once', async () => {
    await scan(['leicaD2']);
    controls.setNearbyDeviceIds(['leicaD2']);
    expect(listFoundIds()).toEqual(['leicaD2']);
  });

  test('stops after 15 s', async () => {
    await scan([]);
    await advanceTime(14999);
    expect(controls.getListenerCounts().scan).toBe(1);
    await advanceTime(1);
    expect(controls.getListenerCounts().scan).toBe(0);
  });

  test('stops when Bluetooth is switched off mid-scan', async () => {
    await scan([]);
    controls.setAdapterState('off');
    expect(getState().bluetoothState).toBe('off');
    expect(controls.getListenerCounts().scan).toBe(0);
  });

  test('resumes when Bluetooth is switched on again', async () => {
    await scan([]);
    controls.setAdapterState('off');
    controls.setAdapterState('on');
    expect(getState().scanStatus).toBe('scanning');
  });

  test('stops when the app leaves the foreground', async () => {
    await scan([]);
    getState().setIsForeground(false);
    expect(controls.getListenerCounts().scan).toBe(0);
  });

  test('stops when the transport reports an error', async () => {
    await scan([]);
    controls.failScan('locationOff');
    expect(getState().scanStatus).toBe('locationOff');
    expect(controls.getListenerCounts().scan).toBe(0);
  });

  test('starts on return from granting the permission in Settings', async () => {
    const { setStatus } = stores.services.permissions.controls;
    setStatus('bluetooth', 'denied');
    await scan(['leicaD2']);
    expect(getState().bluetoothState).toBe('unauthorized');
    setStatus('bluetooth', 'granted');
    getState().setIsForeground(true);
    await advanceTime(0);
    expect(listFoundIds()).toEqual(['leicaD2']);
  });
});

describe('pairing', () => {
  test.each(['leicaD2', 'leicaX3', 'boschGlm50', 'boschGlm5027'])(
    '%s delivers one reading for one shot',
    async deviceId => {
      await pair(deviceId);
      controls.fireDistance(3.215);
      expect(events).toMatchObject([{ kind: 'reading', lengthMm: 3215 }]);
    },
  );

  test('stops the scan', async () => {
    await pair('leicaD2');
    expect(controls.getListenerCounts().scan).toBe(0);
  });

  test('repeats the enable command until the meter acknowledges it', async () => {
    controls.setBehavior({ ignoredWriteCount: 2 });
    await pair('boschGlm5027');
    expect(getState().status).toBe('searching');
    await advanceTime(1000);
    expect(getState().status).toBe('connected');
  });

  test('fails for a meter that stays silent', async () => {
    controls.setBehavior({ ignoredWriteCount: Infinity });
    await pair('boschGlm50');
    await advanceTime(5000);
    expect(getState().pairingFailure.reason).toBe('failed');
  });

  test('reports an unsupported model', async () => {
    await pair('boschGlm100');
    expect(getState().pairingFailure.reason).toBe('unsupported');
  });

  test('disconnects from an unsupported model', async () => {
    await pair('boschGlm100');
    expect(controls.getConnectedDeviceId()).toBeNull();
  });

  test('returns to the previous meter after a failure', async () => {
    await pair('leicaD2');
    await scan(['leicaD2', 'boschGlm100']);
    getState().pairMeter(getState().foundMeters[0]);
    await advanceTime(CONNECT_DURATION_MS);
    expect(controls.getConnectedDeviceId()).toBe('leicaD2');
  });

  test('a forgotten meter is not reconnected', async () => {
    await pair('leicaD2');
    getState().forgetMeter();
    getState().setIsForeground(true);
    await advanceTime(60000);
    expect(controls.getConnectedDeviceId()).toBeNull();
  });
});

describe('reconnecting', () => {
  test('the paired meter connects after a restart', async () => {
    await pair('boschGlm50');
    await stores.dispose();
    await startApp(stores.services);
    expect(getState().status).toBe('connected');
  });

  test('50 reconnects leave one subscription', async () => {
    await pair('boschGlm50');
    for (let dropCount = 0; dropCount < 50; dropCount += 1) {
      controls.dropConnection();
      await advanceTime(1000);
      expect(getState().status).toBe('connected');
    }
    expect(controls.getListenerCounts()).toEqual({
      state: 1,
      scan: 0,
      disconnect: 1,
      monitor: 1,
    });
  });

  test('the delay between attempts doubles up to 15 s', async () => {
    await pair('leicaD2');
    const startMs = Date.now();
    const attemptTimesMs = [];
    stores.services.bluetooth.connect = async () => {
      attemptTimesMs.push(Date.now() - startMs);
      throw new Error('timeout');
    };
    controls.dropConnection();
    await advanceTime(46000);
    expect(attemptTimesMs).toEqual([
      500, 1500, 3500, 7500, 15500, 30500, 45500,
    ]);
  });

  test('pauses in the background and resumes on return', async () => {
    await pair('leicaD2');
    controls.dropConnection();
    getState().setIsForeground(false);
    await advanceTime(60000);
    expect(getState().status).toBe('none');
    getState().setIsForeground(true);
    await advanceTime(0);
    expect(getState().status).toBe('connected');
  });

  test('does not start after a drop in the background', async () => {
    await pair('leicaD2');
    getState().setIsForeground(false);
    controls.dropConnection();
    await advanceTime(60000);
    expect(controls.getConnectedDeviceId()).toBeNull();
  });

  test('follows Bluetooth being switched off and on', async () => {
    await pair('leicaD2');
    controls.setAdapterState('off');
    expect(getState().status).toBe('none');
    controls.setAdapterState('on');
    await advanceTime(0);
    expect(getState().status).toBe('connected');
  });

  test('signing out leaves no listener', async () => {
    await pair('leicaD2');
    await stores.dispose();
    expect(Object.values(controls.getListenerCounts())).toEqual([0, 0, 0, 0]);
  });
});

describe('readings', () => {
  test.each(['leicaD2', 'leicaX3', 'boschGlm50'])(
    'two equal walls are two readings on %s',
    async deviceId => {
      await pair(deviceId);
      controls.fireDistance(3);
      controls.fireDistance(3);
      expect(events).toHaveLength(2);
    },
  );

  test('a repeated Bosch frame is dropped, also after a heartbeat', async () => {
    await pair('boschGlm50');
    const frame = encodeBoschEvent({ value: 3, counter: 9 });
    [frame, encodeBoschHeartbeat(), frame].forEach(bytes =>
      controls.sendFrame(UUIDS.boschA, bytes),
    );
    expect(events).toHaveLength(1);
  });

  test.each(['leicaD2', 'leicaX3'])('an area from %s is flagged', async id => {
    await pair(id);
    controls.fireArea(12);
    expect(events[0].isUnitUnexpected).toBe(true);
  });

  test('a Leica unit code that precedes its distance applies to it', async () => {
    await pair('leicaD2');
    controls.sendFrame(UUIDS.leicaUnit, encodeLeicaUnit(LEICA_UNIT_CODES.area));
    controls.sendFrame(UUIDS.leicaDistance, encodeLeicaDistance(12));
    await advanceTime(150);
    expect(events[0].isUnitUnexpected).toBe(true);
  });
});
