import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { renderPageScriptModule } from './bundle-page-script';

writeFileSync(path.join(__dirname, '../src/core/exporter/web/page-script.generated.ts'), renderPageScriptModule());
