/** Lists of ISO weekdays: 1 is Monday and 7 is Sunday. */
export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const WORKDAYS = [1, 2, 3, 4, 5];
