/**
 * Every screen of src/navigation, by name, with its `path` and `states`. A `:name` in a path is an id from
 * sampleData.js. A state has:
 * - `expected`: the translation key of a text that is visible once the state is reached;
 * - `path`, to override the screen's;
 * - `account`: a key of sampleData.js's `accounts`, or 'signedOut'. The default is 'regular';
 * - `network`: 'pending' or 'failing' for every API request, or 'offline' once the path has loaded;
 * - `presses`: the controls to press in order, each as 'role translation-key';
 * - `requiresReload`: true if the state does not follow a change of language without being loaded again.
 */
export const SCREENS = {
  SignIn: {
    path: '/sign-in',
    states: {
      default: { account: 'signedOut', expected: 'auth:noPassword' },
      invalid: {
        account: 'signedOut',
        presses: ['button auth:email.send'],
        expected: 'common:invalid.required',
        requiresReload: true,
      },
      link: { account: 'signedOut', path: '/sign-in?token=example', expected: 'auth:link.prompt' },
    },
  },
  Onboarding: {
    path: '/onboarding',
    states: { default: { account: 'withoutProfile', expected: 'auth:onboarding.title' } },
  },
  Home: {
    path: '/',
    states: {
      default: { expected: 'common:place.match' },
      filters: { presses: ['button home:filters.title'], expected: 'home:filters.notBeen' },
      location: { presses: ['button home:where.button'], expected: 'home:where.title' },
      newcomer: { account: 'newcomer', expected: 'home:rate.title' },
      withoutProfile: { account: 'withoutProfile', expected: 'auth:prompt.title' },
      loading: { network: 'pending', expected: 'common:appName' },
      error: { network: 'failing', expected: 'common:error.title' },
      offline: { network: 'offline', expected: 'common:offline.banner' },
    },
  },
  LikeYou: {
    path: '/like-you',
    states: {
      default: { expected: 'common:place.match' },
      empty: { account: 'newcomer', expected: 'home:likeYou.none' },
    },
  },
  RatePlaces: { path: '/rate', states: { default: { account: 'newcomer', expected: 'home:rate.action' } } },
  Search: {
    path: '/search',
    states: {
      default: { expected: 'search:recent.title' },
      empty: { account: 'newcomer', expected: 'search:start.title' },
      results: { path: '/search?q=pizza&tab=menu', expected: 'common:place.match' },
      noResults: { path: '/search?q=xqzzy', expected: 'search:none.title' },
    },
  },
  SavedPlaces: {
    path: '/saved',
    states: {
      default: { expected: 'common:place.match' },
      empty: { account: 'newcomer', expected: 'search:saved.none' },
    },
  },
  Map: {
    path: '/map',
    states: {
      default: { expected: 'map:title' },
      card: {
        path: '/map?show=saved',
        account: 'guest',
        presses: ['region map:label'],
        expected: 'common:place.match',
      },
      list: { path: '/map?view=list', expected: 'common:place.match' },
      locationOff: { account: 'newcomer', expected: 'map:position.settings', requiresReload: true },
      offline: { network: 'offline', expected: 'common:offline.banner' },
    },
  },
  Restaurant: {
    path: '/restaurants/:placeId',
    states: {
      default: { expected: 'reviews:likeYou' },
      detailed: { path: '/restaurants/:placeId?tab=detailed', expected: 'reviews:likeYou' },
      photo: {
        path: '/restaurants/:placeId?tab=detailed',
        presses: ['button reviews:photos.position'],
        expected: 'reviews:photos.position',
      },
      unrated: { path: '/restaurants/:unratedPlaceId', expected: 'reviews:quick.none' },
      error: { network: 'failing', expected: 'common:error.title' },
    },
  },
  PlaceMap: { path: '/restaurants/:placeId/map', states: { default: { expected: 'common:back' } } },
  ComparePosts: {
    path: '/restaurants/:placeId/compare',
    states: { default: { expected: 'reviews:compare.everyone' } },
  },
  QuickReview: {
    path: '/restaurants/:placeId/quick-review',
    states: {
      default: { presses: ['radio reviews:form.yes', 'radio common:stars_other'], expected: 'reviews:draft.saved' },
      invalid: { presses: ['button reviews:post'], expected: 'common:invalid.choose', requiresReload: true },
      offline: { network: 'offline', expected: 'reviews:offline' },
    },
  },
  DetailedReview: {
    path: '/restaurants/:placeId/detailed-review',
    states: { default: { expected: 'reviews:form.axes' } },
  },
  SuggestPlace: {
    path: '/suggest',
    states: {
      default: { expected: 'suggestions:form.where' },
      correction: { path: '/suggest?restaurantId=:placeId', expected: 'suggestions:form.problem' },
    },
  },
  Mates: {
    path: '/mates',
    states: {
      default: { expected: 'mates:apply' },
      date: { presses: ['button mates:date'], expected: 'mates:board.whichDay' },
      category: { presses: ['button common:category'], expected: 'common:all' },
      mine: { path: '/mates?view=mine', expected: 'mates:youHost' },
      empty: { account: 'newcomer', path: '/mates?view=mine', expected: 'mates:mine.none' },
      offline: {
        path: '/mates?view=mine',
        network: 'offline',
        presses: ['tab mates:board.title'],
        expected: 'common:offline.title',
      },
    },
  },
  NewTable: {
    path: '/tables/new',
    states: {
      default: { expected: 'mates:form.where' },
      atPlace: { path: '/tables/new?restaurantId=:placeId', expected: 'mates:form.where' },
    },
  },
  Table: {
    path: '/tables/:hostedTableId',
    states: {
      default: { expected: 'mates:table.accept' },
      visitor: { account: 'newcomer', expected: 'mates:apply' },
      cancel: { presses: ['button mates:cancel.action'], expected: 'mates:cancel.title' },
    },
  },
  Chat: {
    path: '/tables/:chatTableId/chat',
    states: {
      default: { expected: 'mates:chat.start' },
      report: { presses: ['button safety:report.title'], expected: 'safety:report.tapMessage' },
      offline: { network: 'offline', expected: 'common:offline.banner' },
      notMember: { account: 'newcomer', expected: 'mates:chat.notMember' },
    },
  },
  Diner: { path: '/diners/:dinerId', states: { default: { expected: 'safety:card.private' } } },
  Report: { path: '/report/user/:dinerId', states: { default: { expected: 'moderation:report.concern' } } },
  Pedia: {
    path: '/pedia',
    states: {
      default: { expected: 'pedia:export' },
      edit: { account: 'guest', presses: ['button pedia:edit.action'], expected: 'pedia:edit.saveDate' },
      delete: { account: 'guest', presses: ['button pedia:delete.action'], expected: 'pedia:delete.title' },
      empty: { account: 'newcomer', expected: 'pedia:empty.title' },
      offline: { network: 'offline', expected: 'common:offline.banner' },
    },
  },
  Me: { path: '/me', states: { default: { expected: 'auth:me.taste' } } },
  TasteProfile: { path: '/taste', states: { default: { expected: 'taste:weights.title' } } },
  EditTaste: { path: '/taste/edit', states: { default: { expected: 'auth:profile.nickname' } } },
  Settings: {
    path: '/settings',
    states: {
      default: { expected: 'settings:notices.title' },
      delete: { presses: ['button settings:deletion.action'], expected: 'settings:deletion.title' },
      deletionPending: { account: 'pendingDeletion', expected: 'settings:deletion.pending' },
    },
  },
  BlockedDiners: {
    path: '/settings/blocked',
    states: {
      default: { expected: 'settings:blocked.unblock' },
      empty: { account: 'newcomer', expected: 'settings:blocked.none' },
    },
  },
  About: { path: '/about', states: { default: { expected: 'settings:about.contact' } } },
  Moderation: {
    path: '/moderation',
    states: {
      default: { account: 'moderator', expected: 'moderation:dismiss' },
      ban: { account: 'moderator', presses: ['button moderation:ban.action'], expected: 'moderation:ban.message' },
      places: { account: 'moderator', path: '/moderation?tab=places', expected: 'suggestions:card.approve' },
      log: { account: 'moderator', path: '/moderation?tab=log', expected: 'moderation:undo' },
      forbidden: { expected: 'moderation:staffOnly' },
    },
  },
};

/** One row per state, with a `name` such as "Home-offline". */
export const SCREEN_STATES = Object.entries(SCREENS).flatMap(([screenName, { path, states }]) =>
  Object.entries(states).map(([stateName, state]) => ({
    name: `${screenName}-${stateName}`,
    path,
    account: 'regular',
    presses: [],
    ...state,
  })),
);
