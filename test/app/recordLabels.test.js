import { findRecords } from '../../src/utilities/findRecords';
import { titleFromFileName, typeFromTitle } from '../../src/utilities/recordLabels';

test.each([
  ['Lipid_profile_Jan.PDF', 'Lipid profile Jan', 'report'],
  ['Knee X-ray.jpeg', 'Knee X-ray', 'scan'],
  ['Doctor bill.pdf', 'Doctor bill', 'bill'],
  ['पापा का पर्चा.heic', 'पापा का पर्चा', 'prescription'],
  ['IMG_20270105_101500.jpg', '', undefined],
  ['WhatsApp Image 2027-01-05 at 10.15.00.jpeg', '', undefined],
  ['1000034512.png', '', undefined],
])('%s suggests the title "%s" and the type %s', (name, title, type) => {
  expect(titleFromFileName(name)).toBe(title);
  expect(typeFromTitle(title)).toBe(type);
});

test.each(['xray', 'X‑RAY  knee', "papa's", 'x ray'])(
  'a search for %s forgives how it is typed',
  search => {
    const records = [{ title: 'Papa’s knee X-ray' }, { title: 'Knee brace bill' }];
    expect(findRecords(records, { search })).toEqual([records[0]]);
  }
);
