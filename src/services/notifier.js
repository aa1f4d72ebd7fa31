/** The Notifier interface, as the version that a build gets when its entry point hands none in. */
export const silentNotifier = {
  /** Asks for whatever this phone needs in order to show notices. */
  async register() {},

  /** Takes `(userId, type, payload)`, and raises that notice for that diner. */
  async notify() {},
};
