import { buildOfficialContent } from './content/buildOfficialContent';
import { runCommand } from './runCommand';

runCommand(buildOfficialContent);
