export { EditReminderScreen as default } from '../../../screens/reminders/EditReminderScreen'
