import type {ReactNode} from 'react';
import {Section} from './Section';

const MAX_RECORD_COUNT = 30;

interface RecordSectionProps<Item> {
  title: string;
  emptyText: string;
  /** Oldest first. The section shows the newest first. */
  records: Item[];
  renderRecord(record: Item): ReactNode;
}

export function RecordSection<Item>({
  title,
  emptyText,
  records,
  renderRecord,
}: RecordSectionProps<Item>) {
  const latestEntries = [...records.entries()]
    .slice(-MAX_RECORD_COUNT)
    .reverse();
  return (
    <Section title={title}>
      {records.length === 0 && <p className="caption">{emptyText}</p>}
      <ul>
        {latestEntries.map(([index, record]) => (
          <li key={index}>{renderRecord(record)}</li>
        ))}
      </ul>
    </Section>
  );
}
