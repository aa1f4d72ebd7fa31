// Preloaded into a server process by restartableServer.js. It samples RSS, because on Linux `resourceUsage().maxRSS`
// starts from the parent's value.
const SAMPLE_INTERVAL_MS = 100;

let peakRssBytes = 0;
setInterval(() => {
  peakRssBytes = Math.max(peakRssBytes, process.memoryUsage.rss());
}, SAMPLE_INTERVAL_MS).unref();

process.on('message', () => process.send(peakRssBytes));
// A crashed parent must not leave an orphaned server.
process.on('disconnect', () => process.exit(1));
process.channel.unref();
