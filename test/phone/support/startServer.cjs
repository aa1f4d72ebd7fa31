module.exports = async function startServer() {
  const { startBackend } = await import('./backend.js');
  globalThis.backend = await startBackend();
  process.env.EXPO_PUBLIC_API_URL = globalThis.backend.url;
  // testHooks.js inspects the tree before it unmounts it.
  process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
};
