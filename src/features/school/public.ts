export { LessonsTodayCard } from './LessonsTodayCard';
export { canSeeSchool } from './permissions';
