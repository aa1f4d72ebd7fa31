import ProfilePrompt from './ProfilePrompt.js';
import QueryState from './QueryState.js';
import Screen from './Screen.js';

/** The screen to show while the `/me` `query` has no data, or no taste profile. */
export default function MissingProfile({ title, query }) {
  return (
    <Screen scroll title={title}>
      {query.data ? <ProfilePrompt /> : <QueryState query={query} cards={2} />}
    </Screen>
  );
}
