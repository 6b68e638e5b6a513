import type { Direction } from '../records/record';
import { matchDirection } from './valueWordings';
import { listWords } from './wordings';

const DIRECTION_WEIGHTS: Record<Direction, number> = { in: 2, out: -2 };

/** Positive for incoming. Words of one or two letters name a direction in a cell, but not in a title. */
export function scoreDirectionWords(text: string): number {
  const words = listWords(text).flatMap((word) => word.match(/收文|发文|發文|^[a-z]{3,}$/g) ?? []);
  const directions = new Set(words.flatMap((word) => matchDirection(word) ?? []));
  return [...directions].reduce((total, direction) => total + DIRECTION_WEIGHTS[direction], 0);
}
