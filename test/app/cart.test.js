import { MAX_ORDER_LINES } from '../../rules/medicines';
import { cart, lineSet, linesOrdered, orderRepeated } from '../../src/reducers/cart';

const line = (medicineId, qty = 1) => ({ medicineId, qty, monthly: false });
const fathers = { memberId: 'father', items: [line('heart')] };

const idsAfter = (...actions) => {
  const { lines, setAside } = actions.reduce(cart.reducer, undefined);
  return [lines, setAside].map(list => list.map(({ medicineId }) => medicineId));
};

test('repeating an order keeps the cart out of it, and brings the cart back afterwards', () => {
  const repeating = [lineSet(line('iron')), orderRepeated(fathers)];
  expect(idsAfter(...repeating)).toEqual([['heart'], ['iron']]);
  expect(idsAfter(...repeating, linesOrdered(fathers.items))).toEqual([['iron'], []]);
  expect(idsAfter(...repeating, lineSet(line('heart', 0)))).toEqual([['iron'], []]);
  expect(idsAfter(...repeating, lineSet(line('iron')))).toEqual([['heart', 'iron'], []]);
});

test('a full cart loses no line to a repeated order', () => {
  const ids = Array.from({ length: MAX_ORDER_LINES }, (_, at) => `medicine ${at}`);
  const filling = ids.map(id => lineSet(line(id)));
  expect(idsAfter(...filling, orderRepeated(fathers), linesOrdered(fathers.items))).toEqual([
    ids,
    [],
  ]);
});
