import { createSlice } from '@reduxjs/toolkit';

import { MAX_ORDER_LINES } from '../../rules/medicines';

const initialState = {
  lines: [],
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

export const cart = createSlice({
  name: 'cart',
  initialState,
  reducers: {
    /** Adds or changes a line. A `qty` of 0 removes it. */
    lineSet: (state, { payload: line }) => {
      const at = state.lines.findIndex(isLike(line));
      state.lines[at < 0 ? state.lines.length : at] = lineOf(line);
      state.lines = state.lines.filter(({ qty }) => qty > 0);
      if (state.lines.length === 0)
        Object.assign(state, { partnerId: null, prescription: null, repeated: null });
    },
    choiceMade: (state, { payload }) => ({ ...state, ...payload }),
    orderRepeated: (state, { payload: order }) => ({
      ...initialState,
      lines: [...order.items.map(lineOf), ...state.lines]
        .filter((line, at, all) => all.findIndex(isLike(line)) === at)
        .slice(0, MAX_ORDER_LINES),
      memberId: order.memberId,
      prescription: order.prescriptionRecordId && {
        id: order.prescriptionRecordId,
        memberId: order.memberId,
      },
      repeated: { address: order.address, partnerId: order.partnerId },
    }),
    /** What the pharmacy lacked stays. */
    linesOrdered: ({ lines, addressId }, { payload: ordered }) => ({
      ...initialState,
      addressId,
      lines: lines.filter(line => !ordered.some(isLike(line))),
    }),
  },
});

export const { choiceMade, lineSet, linesOrdered, orderRepeated } = cart.actions;

export const selectCart = cart.selectSlice;
