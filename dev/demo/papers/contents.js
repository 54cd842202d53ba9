/** What the demo's records say, by title. A row is `[label, value]`. */
export const PAPERS = {
  'Blood pressure tablets': {
    type: 'prescription',
    from: 'Champavan Hospital',
    signedBy: 'Dr Anjali Devrukh, MD, DM',
    rows: [
      ['Telmisartan 40 mg', 'One each morning, 3 months'],
      ['Atorvastatin 10 mg', 'One at night, 3 months'],
      ['Calcium with vitamin D3', 'One after lunch'],
      ['Review', 'In 4 weeks, with a lipid profile'],
    ],
  },
  'Diabetes medicines': {
    type: 'prescription',
    from: 'Silver Heron Hospital',
    signedBy: 'Dr Vidya Gokarnam, MD, DM',
    rows: [
      ['Metformin 500 mg', 'Twice a day with food, 3 months'],
      ['Sitagliptin 50 mg', 'One each morning, 3 months'],
      ['Methylcobalamin 1500 mcg', 'One a day, 15 days'],
    ],
  },
  'Lipid profile': {
    type: 'report',
    from: 'Blue Myna Labs',
    signedBy: 'Dr Leela Sagarkar, MD',
    rows: [
      ['Total cholesterol', '186 mg/dL'],
      ['LDL cholesterol', '108 mg/dL'],
      ['HDL cholesterol', '48 mg/dL'],
      ['VLDL cholesterol', '30 mg/dL'],
      ['Triglycerides', '149 mg/dL'],
    ],
  },
  'Office health check': {
    type: 'report',
    from: 'Copperpod Labs',
    signedBy: 'Dr Harish Belurkar, MD',
    rows: [
      ['Haemoglobin', '14.6 g/dL'],
      ['Fasting blood sugar', '92 mg/dL'],
      ['Creatinine', '0.9 mg/dL'],
      ['Blood pressure', '122/78 mmHg'],
    ],
  },
  'Dental check-up': {
    type: 'bill',
    from: 'Tulsikatte Family Clinic',
    signedBy: 'Dr Ritika Hampiholi, BDS',
    rows: [
      ['Consultation', 'Rs 300'],
      ['Fluoride varnish', 'Rs 650'],
      ['Total paid', 'Rs 950'],
    ],
  },
  'Left knee X-ray': { type: 'scan', from: 'Champavan Hospital' },
};
