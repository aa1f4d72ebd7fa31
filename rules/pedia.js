/** The largest page of visits. The app downloads the whole Pedia in pages of this size. */
export const PEDIA_PAGE_SIZE = 500;
