import { createSlice } from '@reduxjs/toolkit';

import { MAX_ORDER_LINES } from '../../rules/medicines';

const initialState = {
  lines: [],
  // What the cart held before an order was repeated, which may be for another patient.
  setAside: [],
  partnerId: null,
  memberId: null,
  addressId: null,
  // { id, memberId }
  prescription: null,
  // { address, partnerId } of the order being repeated
  repeated: null,
};

/** A line keeps no price, so it is as good in one city or month as in another. */
const lineOf = ({ medicineId, name, strength, packSize, sale, qty, monthly }) => ({
  medicineId,
  name,
  strength,
  packSize,
  sale,
  qty,
  monthly,
});

const isLike = line => other => other.medicineId === line.medicineId;

const without = (lines, others) => lines.filter(line => !others.some(isLike(line)));

/** The cart for the next order: what the pharmacy lacked, then what was set aside. */
const cartAfter = ({ lines, setAside, addressId }, ordered) => {
  const waiting = [...without(lines, ordered), ...setAside];
  return {
    ...initialState,
    addressId,
    lines: waiting.slice(0, MAX_ORDER_LINES),
    setAside: waiting.slice(MAX_ORDER_LINES),
  };
};

export const cart = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** Adds or changes a line. A `qty` of 0 removes it. */
    lineSet: (state, { payload: line }) => {
      if (line.qty === 0) {
        const lines = without(state.lines, [line]);
        if (lines.length > 0) return { ...state, lines };
        return { ...cartAfter(state, [line]), memberId: state.repeated ? null : state.memberId };
      }
      const at = state.lines.findIndex(isLike(line));
      state.lines[at < 0 ? state.lines.length : at] = lineOf(line);
      state.setAside = without(state.setAside, [line]);
    },
    choiceMade: (state, { payload }) => ({ ...state, ...payload }),
    orderRepeated: ({ lines, setAside }, { payload: order }) => ({
      ...initialState,
      lines: order.items.map(lineOf).filter((line, at, all) => all.findIndex(isLike(line)) === at),
      setAside: without([...setAside, ...lines], order.items),
      memberId: order.memberId,
      prescription: order.prescriptionRecordId && {
        id: order.prescriptionRecordId,
        memberId: order.memberId,
      },
      repeated: { address: order.address, partnerId: order.partnerId },
    }),
    linesOrdered: (state, { payload: ordered }) => cartAfter(state, ordered),
  },
});

export const { choiceMade, lineSet, linesOrdered, orderRepeated } = cart.actions;
