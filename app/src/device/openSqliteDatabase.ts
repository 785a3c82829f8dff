export { openDatabaseAsync as openSqliteDatabase } from 'expo-sqlite'
