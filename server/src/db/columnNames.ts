const fieldNamesByColumn = new Map<string, string>()

export function convertToSnakeCase(fieldName: string): string {
  return fieldName.replace(/[A-Z]/g, '_$&').toLowerCase()
}

export function convertToCamelCase(columnName: string): string {
  let fieldName = fieldNamesByColumn.get(columnName)
  if (!fieldName) {
    fieldName = columnName.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase())
    fieldNamesByColumn.set(columnName, fieldName)
  }
  return fieldName
}
