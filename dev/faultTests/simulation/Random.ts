import { createRandom } from '../../sampleData/createRandom';

export interface Random {
  /** Both ends are inclusive. */
  drawInteger(min: number, max: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly [Item, ...Item[]]): Item;
  /** `undefined` when `items` is empty. */
  drawItem<Item>(items: readonly Item[]): Item | undefined;
}

export function createSeededRandom(seed: number): Random {
  const drawNumber = createRandom(seed);
  const drawInteger = (min: number, max: number) => Math.floor(drawNumber(min, max + 1));
  return {
    drawInteger,
    drawBoolean: (probability) => drawNumber(0, 1) < probability,
    drawItem: <Item>(items: readonly Item[]) => items[drawInteger(0, items.length - 1)],
  };
}
