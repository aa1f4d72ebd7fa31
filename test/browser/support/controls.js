const byRole = (role) => (scope, name) => scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const checkbox = byRole('checkbox');
export const field = byRole('textbox');
export const heading = byRole('heading');
export const radio = byRole('radio');
export const slider = byRole('slider');
export const tab = byRole('tab');

/** Screens under the current one stay in the DOM, so their cards must be excluded. */
export const getVisibleCards = (page, testId) => page.getByTestId(testId).filter({ visible: true });

/** The texts of cards from top to bottom. A list recycles its rows, so their order in the document says nothing. */
export function textsInOrder(cards) {
  return cards.evaluateAll((elements) =>
    elements
      .toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.innerText),
  );
}
