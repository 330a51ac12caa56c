export { LessonsTodayCard } from './LessonsTodayCard';
