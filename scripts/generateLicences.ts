// Writes the notices that the Licences screen shows for the libraries and fonts that ship.
import { writeFileSync } from 'node:fs';

import { collectLicenceNotices } from './licences/licenceNotices';

const notices = collectLicenceNotices(process.cwd());
writeFileSync('assets/licences.json', `${JSON.stringify(notices, null, 2)}\n`);
