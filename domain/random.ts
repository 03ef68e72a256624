/** Returns a number in [0, 1), like Math.random. */
export type RandomSource = () => number;

export function pickRandomItem<Item>(items: readonly Item[], random: RandomSource): Item | undefined {
  return items[Math.floor(random() * items.length)];
}

/** Returns a shuffled copy of `items` (Fisher-Yates). */
export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const otherIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[otherIndex]] = [shuffled[otherIndex] as Item, shuffled[index] as Item];
  }
  return shuffled;
}
