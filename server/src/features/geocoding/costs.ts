/** What each difference between the typed text and a place counts against it. The cheapest wins. */
export const COST = {
  /** Says more than the municipality that is typed beside it. */
  exactCep: -1,
  /** A word was read as something beside the name, where another reading takes it as part of one. */
  extraPart: 1,
  omittedWord: 2,
  otherCep: 3,
  otherType: 3,
  addedTitle: 4,
  otherNeighbourhood: 5,
  noSuchNumber: 6,
  outsideHint: 8,
  typo: 10,
  shortenedName: 15,
  unknownWords: 20,
};
