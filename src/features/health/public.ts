export { NextDoseRow } from './DoseRow';
export { type Appointment, getAppointments } from './appointments';
export { type CurrentDose, getNextDose } from './doses';
export { useNextDose } from './hooks';
export { ITEM_ICONS as HEALTH_ITEM_ICONS } from './itemTypes';
export { canSeeHealth } from './selectors';
