import { randomUUID } from 'node:crypto';

import { insertRow } from './make.js';

/** ₹100 and sold without a prescription, unless told otherwise. */
export const makeMedicine = async (world, { stockedBy = [], ...fields } = {}) => {
  const medicine = await insertRow(world, 'medicines', {
    code: randomUUID(),
    name: 'Calvera D3',
    packSize: '15 tablets',
    sale: 'otc',
    mrpPaise: 10000,
    ...fields,
  });
  for (const { id: partnerId } of stockedBy) {
    await insertRow(world, 'stock', { medicineId: medicine.id, partnerId });
  }
  return medicine;
};

export const makeLabTest = (world, fields) =>
  insertRow(world, 'lab_tests', {
    code: randomUUID(),
    name: 'Lipid profile',
    kind: 'test',
    ...fields,
  });

export const makeAddress = (patient, fields) =>
  patient.post('/addresses', {
    line: '14, 9th Cross, Jayanagar',
    cityId: patient.cityId,
    pinCode: '560011',
    ...fields,
  });
