import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLocationService } from '.';
import { createFakeLocation } from '../../../dev/standIns';
import { createTestPorts } from '../test/createTestPorts';

const FIX = { lat: 38, lng: -87.6, accuracyMeters: 100 };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function startTracking(state) {
  const ports = createTestPorts({ location: createFakeLocation(state) });
  const service = createLocationService(ports);
  await service.resumeTracking();
  return { ports, service, getStatus: () => service.store.getState().status };
}

test('prompts once, even across launches', async () => {
  const { ports, service } = await startTracking({
    promptAnswer: 'undetermined',
  });
  vi.spyOn(ports.location, 'requestPermission');
  await service.promptOnFirstUse();
  await service.promptOnFirstUse();
  await createLocationService(ports).promptOnFirstUse();
  expect(ports.location.requestPermission).toHaveBeenCalledOnce();
});

test('times out without a fix, and accepts a late one', async () => {
  const { ports, getStatus } = await startTracking({ permission: 'granted' });
  vi.advanceTimersByTime(15_000);
  expect(getStatus()).toBe('unavailable');
  ports.location.setState({ fix: FIX });
  expect(getStatus()).toBe('located');
});

test('reports fixes that stay coarser than 100 m as approximate', async () => {
  const { getStatus } = await startTracking({
    permission: 'granted',
    fix: { ...FIX, accuracyMeters: 101 },
  });
  expect(getStatus()).toBe('unavailable');
  vi.advanceTimersByTime(15_000);
  expect(getStatus()).toBe('approximate');
});

test('keeps a permanent refusal when the platform’s check cannot tell', async () => {
  const { ports, service, getStatus } = await startTracking({
    promptAnswer: 'blocked',
  });
  await service.retryTracking();
  ports.location.setState({ permission: 'undetermined' });
  await service.resumeTracking();
  expect(getStatus()).toBe('blocked');
});

test('does not start a watch if it is paused during the permission check', async () => {
  const { ports, service } = await startTracking({ permission: 'granted' });
  const resuming = service.resumeTracking();
  service.pauseTracking();
  await resuming;
  expect(ports.location.getWatcherCount()).toBe(0);
});
