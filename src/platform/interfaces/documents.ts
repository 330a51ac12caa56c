export interface Documents {}
