export { DueDayScreen as default } from '../../features/due-day/due-day-screen';
