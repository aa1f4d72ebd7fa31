/** The screen that writes or edits each kind of review. */
export const REVIEW_SCREENS = { quick: 'QuickReview', detailed: 'DetailedReview' };

/** A review's photos as Photo takes them. One that is not sent yet has them so already. */
export const photosOf = (review) => review.photos ?? review.photoUrls?.map((url) => ({ url })) ?? [];
