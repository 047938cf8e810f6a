// The TypeScript loader for the CLI, the scripts and the Metro middleware. It needs no WebAssembly, so --jitless works.
require('tsx/cjs');
