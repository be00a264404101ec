const toLeicaUuid = prefix => `${prefix}-f831-4395-b29d-570977d5bf94`;

export const SERVICE_UUIDS = {
  boschA: '00005301-0000-0041-5253-534f46540000',
  boschB: '02a6c0d0-0451-4000-b000-fb3210111989',
  boschC: '0000fde8-0000-1000-8000-00805f9b34fb',
  leica: toLeicaUuid('3ab10100'),
};

export const CHARACTERISTIC_UUIDS = {
  boschA: '00004301-0000-0041-5253-534f46540000',
  boschB: '02a6c0d1-0451-4000-b000-fb3210111989',
  boschC: '02a6c0d2-0451-4000-b000-fb3210111989',
  boschFragmented: '00004302-0000-0041-5253-534f46540000',
  leicaDistance: toLeicaUuid('3ab10101'),
  leicaUnit: toLeicaUuid('3ab10102'),
  leicaCombined: toLeicaUuid('3ab1010d'),
  leicaCommand: toLeicaUuid('3ab10120'),
};
