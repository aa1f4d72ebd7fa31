import { showToast } from '@kinbite/app/utils/toast.js';

// A page cannot open the browser's settings, so it says where they are.
export const openSettings = () => showToast('Allow Location from the icon beside the address bar.');
