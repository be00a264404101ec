import {
  CHARACTERISTIC_UUIDS as UUIDS,
  SERVICE_UUIDS,
} from '../src/domain/meter/meterUuids';
import {
  BOSCH_MODES,
  encodeBoschEnableResponse,
  encodeBoschEvent,
  encodeLeicaCombined,
  encodeLeicaDistance,
  encodeLeicaUnit,
  LEICA_UNIT_CODES,
} from './meterFrames';

// `encodeShot({ mode, value, counter, isBatteryLow })` returns the
// [characteristic UUID, bytes] pairs of one press of the meter's button.
// `mode` is 'distance', 'area' or 'failed'.

const createBoschProtocol = uuid => ({
  characteristicUuids: [uuid],
  enableCommand: { uuid, bytes: [0xc0, 0x55, 0x02, 0x01, 0x00, 0x1a] },
  enableResponse: [uuid, encodeBoschEnableResponse()],
  encodeShot: shot => [
    [uuid, encodeBoschEvent({ ...shot, mode: BOSCH_MODES.laser, value: 0 })],
    [uuid, encodeBoschEvent({ ...shot, mode: BOSCH_MODES[shot.mode] })],
  ],
});

const toLeicaFields = ({ mode, value, counter }) => ({
  value: mode === 'failed' ? 0 : value,
  unitCode: mode === 'area' ? LEICA_UNIT_CODES.area : LEICA_UNIT_CODES.length,
  counter,
});

export const METER_MODELS = {
  leicaD2: {
    name: 'DISTO D2 4071',
    rssiDbm: -52,
    serviceUuids: [SERVICE_UUIDS.leica],
    characteristicUuids: [UUIDS.leicaDistance, UUIDS.leicaUnit],
    encodeShot(shot) {
      const { value, unitCode } = toLeicaFields(shot);
      return [
        [UUIDS.leicaDistance, encodeLeicaDistance(value)],
        [UUIDS.leicaUnit, encodeLeicaUnit(unitCode)],
      ];
    },
  },
  leicaX3: {
    name: 'DISTO X3 2210',
    rssiDbm: -74,
    serviceUuids: [],
    characteristicUuids: [
      UUIDS.leicaDistance,
      UUIDS.leicaCombined,
      UUIDS.leicaCommand,
    ],
    enableCommand: {
      uuid: UUIDS.leicaCommand,
      bytes: [...new TextEncoder().encode('raiseEvent 100\r\n')],
    },
    encodeShot(shot) {
      const fields = toLeicaFields(shot);
      return [
        [UUIDS.leicaDistance, encodeLeicaDistance(fields.value)],
        [UUIDS.leicaCombined, encodeLeicaCombined(fields)],
      ];
    },
  },
  boschGlm50: {
    name: 'Bosch GLM50C x1234',
    rssiDbm: -63,
    serviceUuids: [],
    ...createBoschProtocol(UUIDS.boschA),
  },
  boschGlm5027: {
    name: null,
    rssiDbm: -81,
    serviceUuids: [SERVICE_UUIDS.boschB],
    ...createBoschProtocol(UUIDS.boschB),
  },
  boschGlm100: {
    name: 'BOSCH GLM100C x0815',
    rssiDbm: -88,
    serviceUuids: [SERVICE_UUIDS.boschA],
    characteristicUuids: [UUIDS.boschA, UUIDS.boschFragmented],
  },
  speaker: {
    name: 'Kitchen speaker',
    rssiDbm: -40,
    serviceUuids: [],
    characteristicUuids: [],
  },
};
