export { NextDoseRow } from './DoseRow';
export { useNextDose } from './hooks';
