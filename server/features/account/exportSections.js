/** Each part of a diner's download: its table, the column that names them, and which columns, if not all. */
export const EXPORT_SECTIONS = {
  account: { table: 'users', owner: 'id' },
  identities: { table: 'identities', owner: 'user_id' },
  sessions: { table: 'sessions', owner: 'user_id', columns: 'expires_at' },
  tasteProfile: { table: 'taste_profiles', owner: 'user_id' },
  notificationToggles: { table: 'notice_toggles', owner: 'user_id' },
  activity: { table: 'activity_events', owner: 'user_id' },
  savedPlaces: { table: 'saved_places', owner: 'user_id' },
  visits: { table: 'visits', owner: 'user_id' },
  reviews: { table: 'reviews', owner: 'user_id' },
  // `generateExport` reads the images one at a time.
  photos: { table: 'photos', owner: 'user_id', columns: 'id, review_id, created_at' },
  likes: { table: 'review_likes', owner: 'user_id' },
  mateRequests: { table: 'mate_requests', owner: 'host_id' },
  mateApplications: { table: 'mate_applications', owner: 'applicant_id' },
  chats: { table: 'chat_members', owner: 'user_id' },
  chatMessages: { table: 'chat_messages', owner: 'sender_id' },
  blocks: { table: 'blocks', owner: 'blocker_id' },
  reports: { table: 'reports', owner: 'reporter_id', columns: 'target_type, target_id, reason, status, created_at' },
  suggestions: {
    table: 'suggestions',
    owner: 'user_id',
    columns: 'kind, restaurant_id, changes, note, status, created_at',
  },
  // `moderator_id` and `reason` are omitted, because they can identify the moderator or a reporter.
  moderationActions: {
    table: 'moderation_actions',
    owner: 'author_id',
    columns: 'action, target_type, target_id, text, created_at',
  },
};
