export { useNextDose } from './hooks';
export { NextDoseCard } from './NextDoseCard';
