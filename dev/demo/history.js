/** What the demo's people have been doing, counted back from now. */
import { addDays, before, indiaDate, MINUTE } from '../../rules/time.js';
import { order } from './stories/order.js';
import { share, upload } from './stories/record.js';
import { teleconsult } from './stories/teleconsult.js';
import { visit } from './stories/visit.js';

const [MEERA, RAGHAV, ARUN, DIYA] = ['Meera', 'Raghav', 'Arun', 'Diya'].map(
  name => `${name} Nadkar`
);
const doctor = 'Dr Anjali Devrukh';

const daysFrom = now => (days, time) => new Date(`${addDays(indiaDate(now), days)}T${time}+05:30`);

export const familyMonth = now => {
  const day = daysFrom(now);
  return [
    visit(day(-28, '10:00'), RAGHAV, { doctor, paper: 'Blood pressure tablets' }),
    order(day(-27, '09:44'), RAGHAV, 'delivered', [['Telmora 40', 2, 'monthly'], ['Calvera D3']]),
    visit(day(-20, '17:00'), MEERA, { doctor: 'Dr Noor Velankar' }),
    upload(day(-20, '19:10'), MEERA, 'Left knee X-ray'),
    order(day(-19, '11:20'), MEERA, 'delivered', [['Sandhira Gel'], ['Suryavit 60K', 2]]),
    order(day(-11, '18:05'), ARUN, 'rejected', [['Sagarvit Omega']]),
    teleconsult(day(-8, '20:20'), ARUN, 'To go over my office health check'),
    upload(day(-9, '20:30'), ARUN, 'Office health check'),
    upload(day(-5, '12:15'), DIYA, 'Dental check-up'),
    visit(day(-2, '07:30'), RAGHAV, { test: 'Lipid profile', paper: 'Lipid profile' }),
    share(day(-2, '19:00'), RAGHAV, 'Blood pressure tablets'),
    share(day(-2, '19:01'), RAGHAV, 'Lipid profile'),
  ];
};

export const aroundToday = now => {
  const day = daysFrom(now);
  const ago = minutes => before(now, minutes * MINUTE);
  return [
    order(ago(150), 'Nalini Vedantur', 'rejected', [['Lactivan']]),
    order(ago(130), 'Omkar Tilvekar', 'delivered', [['Nervana B12'], ['Nayanjal', 2]]),
    order(ago(70), 'Devika Halsur', 'out_for_delivery', [
      ['Sandhira Plus', 2, 'monthly'],
      ['Sagarvit Omega', 2],
      ['Lohavit', 3],
    ]),
    order(ago(55), RAGHAV, 'out_for_delivery', [['Atorvana 10', 2, 'monthly'], ['Calvera D3']]),
    order(ago(38), 'Gurnam Sohalia', 'accepted', [['Sahajfib', 2], ['Sheetala Mint']]),
    order(ago(24), 'Tara Menezil', 'accepted', [['Biovana 10', 3], ['Folivra 5'], ['Amlora C']]),
    order(ago(6), DIYA, 'placed', [['Fevora Junior'], ['Jalvita Orange', 2]]),
    order(ago(3), 'Ishaan Belvadi', 'placed', [['Cetivan 10', 2], ['Kasavin']]),
    upload(ago(2), 'Zoya Karwari', 'Diabetes medicines'),
    order(ago(1), 'Zoya Karwari', 'placed', [
      ['Glumira 500', 3, 'monthly'],
      ['Sitavan 50', 2, 'monthly'],
      ['Nervana B12'],
    ]),

    visit(day(-1, '09:30'), 'Omkar Tilvekar', { doctor }),
    visit(day(0, '09:15'), 'Gurnam Sohalia', { doctor }),
    visit(day(0, '10:20'), 'Tara Menezil', { doctor: 'Dr Asha Murudkar' }),
    visit(day(0, '14:30'), 'Kamala Irungal', { doctor }),
    visit(day(0, '17:45'), 'Nalini Vedantur', { doctor, unanswered: true }),
    visit(day(1, '09:00'), 'Devika Halsur', { doctor, unanswered: true }),
    visit(day(1, '10:30'), RAGHAV, { doctor }),
    visit(day(2, '18:00'), 'Ishaan Belvadi', { doctor: 'Dr Noor Velankar', unanswered: true }),

    visit(day(-1, '08:00'), 'Nalini Vedantur', { test: 'Vitamin D' }),
    visit(day(0, '07:30'), 'Zoya Karwari', { test: 'HbA1c' }),
    visit(day(0, '10:00'), 'Devika Halsur', { test: 'Iron studies' }),
    visit(day(0, '16:00'), 'Omkar Tilvekar', { test: 'Echocardiogram' }),
    visit(day(0, '19:00'), 'Ishaan Belvadi', { test: 'Knee X-ray', unanswered: true }),
    visit(day(1, '07:00'), 'Kamala Irungal', { test: 'Full body check-up', unanswered: true }),
    visit(day(2, '08:30'), 'Gurnam Sohalia', { test: 'Lipid profile' }),
    visit(day(4, '08:00'), MEERA, { test: 'Thyroid profile', unanswered: true }),

    teleconsult(day(0, '12:20'), 'Zoya Karwari', 'Swollen ankles since the new tablets'),
    teleconsult(day(0, '21:00'), 'Gurnam Sohalia', 'A question about the dose'),
    teleconsult(day(2, '20:00'), MEERA, 'My heart races after climbing stairs'),
  ];
};
