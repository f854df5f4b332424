import type { ComponentChildren, VNode } from 'preact'

interface Column<Row> {
  header: string
  renderCell: (row: Row) => ComponentChildren
  isNumeric?: boolean
}

interface DataTableProps<Row> {
  label: string
  columns: Column<Row>[]
  rows: Row[]
  emptyText: string
}

export function DataTable<Row>({
  label,
  columns,
  rows,
  emptyText,
}: DataTableProps<Row>): VNode {
  if (rows.length === 0) return <p class="card centered muted">{emptyText}</p>
  const getCellClass = (column: Column<Row>): string | undefined =>
    column.isNumeric ? 'numeric' : undefined
  return (
    <div class="table-scroll" role="group" aria-label={label} tabIndex={0}>
      <table class="table">
        <thead>
          <tr>
            {columns.map((column) => (
              <th scope="col" class={getCellClass(column)}>
                {column.header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map((row) => (
            <tr>
              {columns.map((column) => (
                <td class={getCellClass(column)}>{column.renderCell(row)}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  )
}
