import type { TestDevice } from '../../support/createTestDevice';

/** Returns the SQL of every statement that `runOperation` sends to the connection. */
export async function captureStatements(device: TestDevice, runOperation: () => Promise<unknown>) {
  const statements: string[] = [];
  device.setInterceptor((sql) => void statements.push(sql));
  await runOperation();
  device.setInterceptor(undefined);
  return statements;
}
