import type { z } from 'zod'

export type Environment = Record<string, string | undefined>

/**
 * Parses `environment` with each schema of `groups`. An empty variable counts as unset. The error
 * names every missing or invalid variable, and contains no value.
 */
export function parseSettingGroups<Groups extends Record<string, z.ZodType>>(
  groups: Groups,
  environment: Environment,
): { [Name in keyof Groups]: z.output<Groups[Name]> } {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  const settings: Record<string, unknown> = {}
  const problems: string[] = []
  for (const [groupName, schema] of Object.entries(groups)) {
    const { data, error } = schema.safeParse(variables)
    settings[groupName] = data
    if (error) problems.push(...error.issues.map((issue) => describeIssue(issue, variables)))
  }
  if (problems.length > 0) throw new Error([...new Set(problems)].join(' '))
  return settings as { [Name in keyof Groups]: z.output<Groups[Name]> }
}

function describeIssue({ path, message }: z.core.$ZodIssue, variables: Environment): string {
  const name = String(path[0])
  return `${name} is ${name in variables ? 'invalid' : 'missing'}. ${message}.`
}
