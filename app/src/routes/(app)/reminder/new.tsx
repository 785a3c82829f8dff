export { NewReminderScreen as default } from '../../../screens/reminders/NewReminderScreen'
