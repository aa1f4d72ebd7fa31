import { showToast } from '@kinbite/app/utils/toast.js';

/** A desktop browser has no share sheet, so text goes to the clipboard and a file is downloaded. */
export const share = {
  async text(message) {
    await navigator.clipboard.writeText(message);
    showToast('Copied to the clipboard');
  },

  async file({ name, type, contents }) {
    const href = URL.createObjectURL(new Blob([contents], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  async download({ name, type, url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
    await share.file({ name, type, contents: await response.blob() });
  },
};
