import { CHARACTERISTIC_UUIDS, SERVICE_UUIDS } from './meterUuids';

const encodeAscii = text =>
  Uint8Array.from(text, character => character.charCodeAt(0));

const BRANDS = [
  {
    brand: 'leica',
    fallbackName: 'Leica DISTO',
    namePattern: /^(leica )?disto/i,
    serviceUuids: [SERVICE_UUIDS.leica],
  },
  {
    brand: 'bosch',
    fallbackName: 'Bosch meter',
    namePattern: /^(bosch )?(glm|plr|(ud|ad) 50c)/i,
    serviceUuids: [
      SERVICE_UUIDS.boschA,
      SERVICE_UUIDS.boschB,
      SERVICE_UUIDS.boschC,
    ],
  },
];

const createBoschProfile = uuid => ({
  measurementUuid: uuid,
  unitUuid: null,
  enableCommand: {
    uuid,
    bytes: Uint8Array.of(0xc0, 0x55, 0x02, 0x01, 0x00, 0x1a),
    isAcknowledged: true,
  },
});

// In order of preference: a DISTO with both measurement characteristics sends
// each reading on both.
const PROFILES = [
  createBoschProfile(CHARACTERISTIC_UUIDS.boschA),
  createBoschProfile(CHARACTERISTIC_UUIDS.boschB),
  createBoschProfile(CHARACTERISTIC_UUIDS.boschC),
  {
    measurementUuid: CHARACTERISTIC_UUIDS.leicaCombined,
    unitUuid: null,
    enableCommand: {
      uuid: CHARACTERISTIC_UUIDS.leicaCommand,
      bytes: encodeAscii('raiseEvent 100\r\n'),
      isAcknowledged: false,
    },
  },
  {
    measurementUuid: CHARACTERISTIC_UUIDS.leicaDistance,
    unitUuid: CHARACTERISTIC_UUIDS.leicaUnit,
    enableCommand: null,
  },
];

/**
 * Returns `{ brand, name }` for a meter's advertisement and null for any other
 * device. Some meters advertise no name and others no service.
 */
export function identifyMeter({ name, serviceUuids }) {
  const match = BRANDS.find(
    candidate =>
      candidate.namePattern.test(name ?? '') ||
      serviceUuids.some(uuid => candidate.serviceUuids.includes(uuid)),
  );
  return match
    ? { brand: match.brand, name: name || match.fallbackName }
    : null;
}

/**
 * Selects the protocol from the discovered characteristic UUIDs, since model
 * names are unreliable. Returns null for an unsupported meter.
 */
export function selectMeterProfile(uuids) {
  // The GLM 100 C shares profile A's UUIDs but fragments its frames.
  if (uuids.includes(CHARACTERISTIC_UUIDS.boschFragmented)) {
    return null;
  }
  return (
    PROFILES.find(profile => uuids.includes(profile.measurementUuid)) ?? null
  );
}
