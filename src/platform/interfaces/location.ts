export interface Location {}
