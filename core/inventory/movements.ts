import { calculateAverageCost } from './calculate-average-cost';
import { STOCK_ENTRY_KINDS, type StockBalance, type StockMovement } from './inventory-tables';

export const EMPTY_BALANCE: StockBalance = { quantityMilli: 0, averageCostPaise: null };

const KIND_ORDER: StockMovement['kind'][] = [...STOCK_ENTRY_KINDS, 'sale', 'return'];

/** A total order that depends only on the records, so that every phone derives the same balances. */
function compareMovements(a: StockMovement, b: StockMovement): number {
  return (
    a.occurredAt - b.occurredAt ||
    KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind) ||
    Number(a.id > b.id) - Number(a.id < b.id)
  );
}

/** Sorts one stock item's `movements` and sums each run of consecutive sales. */
export function normalizeMovements(movements: StockMovement[]): StockMovement[] {
  const result: StockMovement[] = [];
  for (const movement of [...movements].sort(compareMovements)) {
    const previous = result.at(-1);
    if (previous?.kind === 'sale' && movement.kind === 'sale') {
      result[result.length - 1] = {
        ...movement,
        quantityMilli: previous.quantityMilli + movement.quantityMilli,
      };
    } else {
      result.push(movement);
    }
  }
  return result;
}

export function applyMovement(balance: StockBalance, movement: StockMovement): StockBalance {
  const { quantityMilli, averageCostPaise } = balance;
  switch (movement.kind) {
    case 'count':
      return { quantityMilli: movement.quantityMilli, averageCostPaise };
    case 'sale':
    case 'wastage':
      return { quantityMilli: quantityMilli - movement.quantityMilli, averageCostPaise };
    case 'return':
      return { quantityMilli: quantityMilli + movement.quantityMilli, averageCostPaise };
    case 'opening':
    case 'purchase': {
      const unitCostPaise = movement.unitCostPaise ?? 0;
      return {
        quantityMilli: quantityMilli + movement.quantityMilli,
        // Stock that was counted before any purchase has no cost, and takes that of the first purchase.
        averageCostPaise:
          averageCostPaise === null
            ? unitCostPaise
            : calculateAverageCost(
                { quantity: quantityMilli, averageCostPaise },
                { quantity: movement.quantityMilli, unitCostPaise },
              ),
      };
    }
  }
}
