/** dev/generated/index.js has the same type as the official bundle. */
export { contentBundle } from '../assets/generated';
