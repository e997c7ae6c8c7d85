import { expect, test, vi } from 'vitest';
import { createFakeGeolocation } from '../../test/fakeGeolocation';
import { createNativeLocation } from './location.adapter';

const COORDS = { latitude: 38.412, longitude: -87.76, accuracy: 8 };

function startWatch() {
  const geolocation = createFakeGeolocation();
  const onFix = vi.fn();
  const onError = vi.fn();
  const location = createNativeLocation(geolocation, {}, {});
  const unsubscribe = location.watchPosition(onFix, onError);
  return { geolocation, onFix, onError, unsubscribe };
}

test('converts a position to a fix', () => {
  const { geolocation, onFix } = startWatch();
  geolocation.emitPosition(COORDS);
  expect(onFix).toHaveBeenCalledWith({
    lat: 38.412,
    lng: -87.76,
    accuracyMeters: 8,
  });
});

test('reports a move of 11 m', () => {
  const { geolocation, onFix } = startWatch();
  geolocation.emitPosition(COORDS);
  geolocation.emitPosition({ ...COORDS, latitude: 38.4121 });
  expect(onFix).toHaveBeenCalledTimes(2);
});

test('drops a position with a negative accuracy', () => {
  const { geolocation, onFix } = startWatch();
  geolocation.emitPosition({ ...COORDS, accuracy: -1 });
  expect(onFix).not.toHaveBeenCalled();
});

test('reports an error', () => {
  const { geolocation, onError } = startWatch();
  geolocation.emitError();
  expect(onError).toHaveBeenCalledOnce();
});

test('keeps watching after an error', () => {
  const { geolocation, onFix } = startWatch();
  geolocation.emitError();
  geolocation.emitPosition(COORDS);
  expect(onFix).toHaveBeenCalledOnce();
});

test('reports nothing after unsubscribing', () => {
  const { geolocation, onFix, unsubscribe } = startWatch();
  unsubscribe();
  geolocation.emitPosition(COORDS);
  expect(onFix).not.toHaveBeenCalled();
});

test('opens the system settings', async () => {
  const linking = { openSettings: vi.fn() };
  await createNativeLocation(
    createFakeGeolocation(),
    {},
    linking,
  ).openSettings();
  expect(linking.openSettings).toHaveBeenCalledOnce();
});
