import { classifyMeterFrame } from '../../domain/meter/classifyMeterFrame';
import { selectMeterProfile } from '../../domain/meter/meterProfiles';
import { createReadingAssembler } from './createReadingAssembler';

// The transport gives no signal that a subscription is active, so the enable
// command is first sent after this delay and repeated until it is acknowledged.
const ENABLE_DELAY_MS = 500;
const MAX_ENABLE_ATTEMPT_COUNT = 6;

/**
 * One connection to one meter: connect, subscribe, enable events, `onReady()`,
 * then `onEvent(event)` for each shot. It ends with `onEnd(reason)`, where
 * `reason` is 'failed' or 'unsupported', or silently with `close()`.
 */
export function openMeterSession({
  bluetooth,
  deviceId,
  onReady,
  onEvent,
  onEnd,
}) {
  const disposers = [];
  let enableTimer = null;
  let isReady = false;
  let disconnection = null;
  const isClosed = () => disconnection !== null;

  function close() {
    if (!isClosed()) {
      clearTimeout(enableTimer);
      disposers.forEach(dispose => dispose());
      disconnection = bluetooth.disconnect(deviceId);
    }
    return disconnection;
  }

  function end(reason) {
    if (!isClosed()) {
      close();
      onEnd(reason);
    }
  }
  const fail = () => end('failed');

  function markReady() {
    if (!isReady && !isClosed()) {
      isReady = true;
      clearTimeout(enableTimer);
      onReady();
    }
  }

  function scheduleEnableCommand(characteristic, command, attemptCount) {
    enableTimer = setTimeout(() => {
      if (attemptCount === MAX_ENABLE_ATTEMPT_COUNT) {
        fail();
        return;
      }
      scheduleEnableCommand(characteristic, command, attemptCount + 1);
      bluetooth
        .write(characteristic, command.bytes)
        .then(() => !command.isAcknowledged && markReady())
        // The attempt scheduled above retries a rejected write.
        .catch(() => {});
    }, ENABLE_DELAY_MS);
  }

  function subscribe(characteristic, assembler) {
    const onValue = bytes => {
      const frame = classifyMeterFrame(characteristic.uuid, bytes);
      if (frame.kind === 'eventsEnabled' || frame.kind === 'distance') {
        markReady();
      }
      if (!isClosed()) {
        assembler.addFrame(frame);
      }
    };
    disposers.push(
      bluetooth.monitor(characteristic, { onValue, onError: fail }),
    );
  }

  function start(characteristics) {
    if (isClosed()) {
      return;
    }
    const profile = selectMeterProfile(characteristics.map(({ uuid }) => uuid));
    if (!profile) {
      end('unsupported');
      return;
    }
    const findCharacteristic = uuid =>
      characteristics.find(characteristic => characteristic.uuid === uuid);
    const unit = findCharacteristic(profile.unitUuid);
    const command = findCharacteristic(profile.enableCommand?.uuid);
    const assembler = createReadingAssembler({
      hasSeparateUnitCode: unit !== undefined,
      onEvent,
    });

    disposers.push(
      assembler.dispose,
      bluetooth.subscribeToDisconnect(deviceId, fail),
    );
    subscribe(findCharacteristic(profile.measurementUuid), assembler);
    if (unit) {
      subscribe(unit, assembler);
    }
    if (command) {
      scheduleEnableCommand(command, profile.enableCommand, 0);
    } else {
      markReady();
    }
  }

  bluetooth.connect(deviceId).then(start, fail);
  return { close };
}
