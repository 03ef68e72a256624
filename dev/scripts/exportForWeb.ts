import { runCommand } from '../../scripts/runCommand';
import { exportForWeb } from '../browser/webExport';

runCommand(async () => {
  await exportForWeb('official');
  await exportForWeb('sample');
});
