import { captureLaunchFailure } from './support/testApp';
import { launchApp } from '../../services/launchApp';
import { preopenConnection } from '../../services/platform/preopenConnection';
import { createTestDevice } from '../support/createTestDevice';

test('the launch uses the connection that was opened before it', async () => {
  const { dependencies } = await createTestDevice();
  const openSpy = jest.spyOn(dependencies, 'openConnection');
  const preopenedDependencies = preopenConnection(dependencies);
  expect(openSpy).toHaveBeenCalledTimes(1);

  await launchApp(preopenedDependencies);
  expect(openSpy).toHaveBeenCalledTimes(1);
});

test('a failed early open fails the first launch only', async () => {
  const device = await createTestDevice();
  jest
    .spyOn(device.dependencies, 'openConnection')
    .mockRejectedValueOnce(new Error('Injected open failure.'));
  const dependencies = preopenConnection(device.dependencies);

  expect(await captureLaunchFailure({ ...device, dependencies })).toBe('unreadableDatabase');
  await expect(launchApp(dependencies)).resolves.toHaveProperty('context');
});
