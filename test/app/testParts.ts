/** Device parts that record what the app does with them, for screen tests and journeys alike. */
export function createRecorders() {
  return {};
}
