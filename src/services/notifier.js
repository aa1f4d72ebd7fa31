/**
 * The phone's half of the Notifier interface, as the version that a build gets when its entry point hands none in.
 * The other half is the `notifier` that the server is handed.
 */
export const silentNotifier = {
  /** Asks for whatever this phone needs in order to show notices. Called when a diner has reason to want one. */
  async register() {},

  /** Takes `(userId, type, { requestId, title, body })`, and raises that notice for that diner. */
  async notify() {},

  /**
   * Called when a diner is signed in, and returns what to call when they sign out. It takes their `userId`, the app's
   * `services`, `onArrive()` to call when a notice comes, and `onOpen(type, payload)` to call when one is tapped.
   */
  listen: () => () => {},
};
