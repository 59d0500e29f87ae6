// react-native-calendars is large, so only screens that load on demand may import this folder.
export { CalendarLegend } from './CalendarLegend';
export { MonthCalendar } from './MonthCalendar';
