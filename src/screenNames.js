/** Every screen, with the parameters that another flow may open it with. */
export const SCREENS = {
  signIn: 'SignIn',
  code: 'Code',
  terms: 'Terms',
  privacy: 'Privacy',

  // From a stack screen, a tab is reached by popTo(SCREENS.tabs, { screen: SCREENS.records }).
  tabs: 'Tabs',
  home: 'Home',
  bookings: 'Bookings',
  records: 'Records',
  wallet: 'Wallet',
  settings: 'Settings',

  notices: 'Notices',
  weather: 'Weather',
  calculators: 'Calculators',
  metricHistory: 'MetricHistory',

  medicines: 'Medicines', // { memberId? }
  medicine: 'Medicine', // { medicineId }
  cart: 'Cart',
  checkout: 'Checkout',
  order: 'Order', // { orderId }
  addresses: 'Addresses',

  doctors: 'Doctors', // { memberId?, mode?: 'in_person' | 'tele', specialty? }
  doctor: 'Doctor', // { doctorId, memberId?, mode?: 'in_person' | 'video' | 'audio' }
  labTests: 'LabTests', // { memberId? }
  labCompare: 'LabCompare', // { testId, memberId? }
  labSlots: 'LabSlots',
  appointment: 'Appointment', // { appointmentId }
  reschedule: 'Reschedule',

  teleconsult: 'Teleconsult', // { memberId? }
  teleconsultCheckout: 'TeleconsultCheckout', // { doctorId, slot?: { id, start }, mode?, memberId? }
  teleconsultPayment: 'TeleconsultPayment',
  room: 'Room', // { appointmentId }

  record: 'Record', // { recordId }
  upload: 'Upload',
  shareRecord: 'ShareRecord',
  family: 'Family',
  member: 'Member', // { memberId? }
  document: 'Document', // { recordId }, read-only, for staff
  attachDocument: 'AttachDocument', // { appointmentId, type }, for staff
  sharedRecords: 'SharedRecords',

  email: 'Email',
  notificationChoices: 'NotificationChoices',
  support: 'Support',
  deletion: 'Deletion',

  pharmacyOrders: 'PharmacyOrders',
  pharmacyStock: 'PharmacyStock',
  deskBookings: 'DeskBookings',
  deskSchedules: 'DeskSchedules',
  deskPrices: 'DeskPrices',
  schedule: 'Schedule', // { ownerId, name }
  weeklyHours: 'WeeklyHours',
  conciergeTasks: 'ConciergeTasks',
  conciergeQueue: 'ConciergeQueue',
  doctorVisits: 'DoctorVisits',
  ownSchedule: 'OwnSchedule',
};
