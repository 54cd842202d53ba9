export const SALES = ['otc', 'prescription', 'counter_only'];
export const MAX_ORDER_LINES = 30;
export const MAX_PACKS = 20;

export const needsPrescription = medicines => medicines.some(({ sale }) => sale === 'prescription');

export const isCounterOnly = ({ sale }) => sale === 'counter_only';

export const isOrderable = medicine => !isCounterOnly(medicine) && medicine.offers.length > 0;
