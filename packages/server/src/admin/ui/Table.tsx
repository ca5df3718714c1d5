import type { ReactElement, ReactNode } from 'react';

export interface TableColumn<Item> {
  heading: string;
  cell: (item: Item) => ReactNode;
  /** Numbers and row actions line up on the right. */
  align?: 'end';
  /** Repeats `heading` in each cell while the table is stacked. */
  labelled?: boolean;
}

interface TableProps<Item> {
  label: string;
  columns: TableColumn<Item>[];
  items: readonly Item[];
  /** On a narrow screen, wraps each row's cells instead of scrolling horizontally. */
  stacked?: boolean;
}

export function Table<Item>({ label, columns, items, stacked }: TableProps<Item>): ReactElement {
  return (
    <div
      className={stacked ? 'table stacked' : 'table'}
      role="region"
      aria-label={label}
      tabIndex={0}
    >
      <table>
        <thead>
          <tr>
            {columns.map(({ heading, align }, column) => (
              <th key={column} scope="col" className={align}>
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {items.map((item, row) => (
            <tr key={row}>
              {columns.map(({ heading, cell, align, labelled }, column) => (
                <td key={column} className={align} data-label={labelled ? heading : undefined}>
                  {cell(item)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
