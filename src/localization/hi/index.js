import appointments from './appointments.json';
import booking from './booking.json';
import calculators from './calculators.json';
import common from './common.json';
import concierge from './concierge.json';
import desk from './desk.json';
import doctorConsole from './doctorConsole.json';
import home from './home.json';
import legal from './legal.json';
import medicines from './medicines.json';
import members from './members.json';
import notices from './notices.json';
import orders from './orders.json';
import pharmacy from './pharmacy.json';
import records from './records.json';
import schedule from './schedule.json';
import settings from './settings.json';
import signIn from './signIn.json';
import teleconsult from './teleconsult.json';
import wallet from './wallet.json';
import weather from './weather.json';

export const hi = {
  appointments,
  booking,
  calculators,
  common,
  concierge,
  desk,
  doctorConsole,
  home,
  legal,
  medicines,
  members,
  notices,
  orders,
  pharmacy,
  records,
  schedule,
  settings,
  signIn,
  teleconsult,
  wallet,
  weather,
};
