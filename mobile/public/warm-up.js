// A browser reads its list of locales for the first number that a page formats. A worker has it
// read meanwhile, on another thread. The page loads this file, and so does the worker.
if (globalThis.document) new Worker(document.currentScript.src);
else {
  new Intl.NumberFormat('en');
  close();
}
