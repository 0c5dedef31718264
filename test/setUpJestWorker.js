// Jest kills a worker, with a warning, unless it exits within 500 ms. Node's normal
// shutdown frees the heap object by object, which takes longer on busy cores. An
// open handle prevents `beforeExit`, so a real leak still causes the warning.
process.once('beforeExit', () => process.exit());
