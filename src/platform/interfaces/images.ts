export interface Images {}
