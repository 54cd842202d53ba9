/** Made-up people of the demo data, for every role. Their codes are random, like anyone's. */
export const TEST_LOGINS = {
  patient: { role: 'Patient', name: 'Meera Nadkar', phone: '+919000012345' },
  pharmacy: { role: 'Pharmacy', name: 'Suma Kodlekar', phone: '+919000020001' },
  hospital: { role: 'Hospital desk', name: 'Kiran Belsare', phone: '+919000020002' },
  lab: { role: 'Lab desk', name: 'Ritu Sarangal', phone: '+919000020003' },
  doctor: { role: 'Doctor', name: 'Dr Anjali Devrukh', phone: '+919000030001' },
  secondDoctor: { role: 'Second doctor', name: 'Dr Noor Velankar', phone: '+919000030004' },
  concierge: { role: 'Concierge', name: 'Joseph Tharavil', phone: '+919000040001' },
};
