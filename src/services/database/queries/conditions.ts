import type {TimestampRange} from '../../../domain/dates';
import type {ReadParameter} from '../Database';

/** A boolean SQL expression with the values of its placeholders. */
export interface SqlCondition {
  sql: string;
  parameters: ReadParameter[];
}

export function createCondition(
  sql: string,
  ...parameters: ReadParameter[]
): SqlCondition {
  return {sql, parameters};
}

/** Joins `conditions`, skipping null ones. At least one must remain. */
export function joinConditions(
  operator: 'AND' | 'OR',
  conditions: (SqlCondition | null)[],
): SqlCondition {
  const operands = conditions.filter(condition => condition !== null);
  return {
    sql: operands.map(({sql}) => `(${sql})`).join(` ${operator} `),
    parameters: operands.flatMap(({parameters}) => parameters),
  };
}

export function createRangeCondition(
  column: string,
  {startAt, endAt}: TimestampRange,
): SqlCondition {
  return createCondition(`${column} >= ? AND ${column} < ?`, startAt, endAt);
}
