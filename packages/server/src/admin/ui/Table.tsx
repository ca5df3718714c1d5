import type { ReactElement, ReactNode } from 'react';

export interface TableColumn<Item> {
  heading: string;
  cell: (item: Item) => ReactNode;
  /** Numbers and row actions line up on the right. */
  align?: 'end';
}

interface TableProps<Item> {
  label: string;
  columns: TableColumn<Item>[];
  items: readonly Item[];
}

export function Table<Item>({ label, columns, items }: TableProps<Item>): ReactElement {
  return (
    <div className="table" role="region" aria-label={label} tabIndex={0}>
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
              {columns.map(({ cell, align }, column) => (
                <td key={column} className={align}>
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
