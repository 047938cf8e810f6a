import { readFileSync } from 'node:fs';

import { renderPageScriptModule } from '../../../../scripts/bundle-page-script';

describe('the bundled page script', () => {
  it('matches its source (run `npm run generate:page-script`)', () => {
    const modulePath = require.resolve('../../../../src/core/exporter/web/page-script.generated.ts');

    expect(readFileSync(modulePath, 'utf8')).toBe(renderPageScriptModule());
  });
});
