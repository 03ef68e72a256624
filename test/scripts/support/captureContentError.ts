import { ContentError } from '../../../scripts/ContentError';

/** Asserts that `action` fails with a one-line ContentError, and returns its message. */
export async function captureContentError(action) {
  const result = Promise.resolve().then(action);
  await expect(result).rejects.toBeInstanceOf(ContentError);
  const message = await result.catch((error) => error.message);
  expect(message).not.toMatch(/[\r\n]/);
  return message;
}
