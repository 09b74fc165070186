import type { Coordinates } from '@minha-luz/core/profile';
import { nearestFirst } from '@minha-luz/core/rules/distance';

import { COST } from './costs';
import type { StreetBlock } from './tables';

// House numbers count metres, and a register's ranges leave gaps at crossings.
const NUMBER_TOLERANCE = 100;

export interface Clues {
  number?: number;
  neighbourhoods?: string[];
  cep?: string;
}

export interface Spot extends Coordinates {
  block: StreetBlock;
  /** Absent where the street has no such number, and the spot is only its middle. */
  number?: number;
  cost: number;
}

export function cheapest<Item>(items: Item[], costOf: (item: Item) => number): Item[] {
  const lowest = items.reduce((low, item) => Math.min(low, costOf(item)), Infinity);
  return items.filter((item) => costOf(item) === lowest);
}

export function hasCep(block: StreetBlock, cep: string): boolean {
  return block.cepLeft === cep || block.cepRight === cep;
}

export function neighbourhoodsOf({ neighbourhoodLeft, neighbourhoodRight }: StreetBlock): string[] {
  return [neighbourhoodLeft, neighbourhoodRight].filter((name) => name !== null);
}

function misfit(block: StreetBlock, { neighbourhoods, cep }: Clues): number {
  const elsewhere =
    neighbourhoods && !neighbourhoodsOf(block).some((name) => neighbourhoods.includes(name));
  return (
    (elsewhere ? COST.otherNeighbourhood : 0) + (cep && !hasCep(block, cep) ? COST.otherCep : 0)
  );
}

/** A range that ends before it starts is a slip in the register, and only its start is believed. */
function rangeOf({ numberFrom, numberTo }: StreetBlock): { from: number; to: number } {
  const from = numberFrom ?? Infinity;
  return { from, to: Math.max(from, numberTo ?? from) };
}

function numbersAway(block: StreetBlock, number: number): number {
  const { from, to } = rangeOf(block);
  return Math.max(0, from - number, number - to);
}

function interpolate(block: StreetBlock, number: number): Coordinates {
  const { from, to } = rangeOf(block);
  const along = to > from ? Math.min(1, Math.max(0, (number - from) / (to - from))) : 0.5;
  const [lat, lng] = along < 0.5 ? [block.startLat, block.startLng] : [block.endLat, block.endLng];
  const fromMiddle = Math.abs(2 * along - 1);
  return {
    lat: block.lat + fromMiddle * (lat - block.lat),
    lng: block.lng + fromMiddle * (lng - block.lng),
  };
}

/** On the street itself, which the average of a curved street is not. */
function middleBlock(blocks: StreetBlock[]): StreetBlock[] {
  const average = (axis: keyof Coordinates): number =>
    blocks.reduce((sum, block) => sum + block[axis], 0) / blocks.length;
  return nearestFirst(blocks, { lat: average('lat'), lng: average('lng') }).slice(0, 1);
}

/** Where on these blocks the clues point. More than one spot where a number occurs twice. */
export function locate(blocks: StreetBlock[], clues: Clues): Spot[] {
  const { number = NaN } = clues;
  const costOf = (block: StreetBlock): number => misfit(block, clues);
  const near = blocks.filter((block) => numbersAway(block, number) <= NUMBER_TOLERANCE);
  if (near.length > 0) {
    const nearest = cheapest(near, (block) => numbersAway(block, number));
    return cheapest(nearest, costOf).map((block) => ({
      ...interpolate(block, number),
      block,
      number,
      cost: costOf(block),
    }));
  }

  const lacksNumber =
    clues.number !== undefined && blocks.some(({ numberFrom }) => numberFrom !== null);
  return middleBlock(cheapest(blocks, costOf)).map((block) => ({
    lat: block.lat,
    lng: block.lng,
    block,
    cost: costOf(block) + (lacksNumber ? COST.noSuchNumber : 0),
  }));
}
